// Searching a file's bytes.

/** The first place at or after `from` where the marker's characters stand as bytes, or -1. */
export function findMarker(bytes: Uint8Array, marker: string, from = 0): number {
  const [first, ...rest] = Array.from(marker, (character) => character.charCodeAt(0));
  for (let at = bytes.indexOf(first, from); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (rest.every((byte, index) => bytes[at + 1 + index] === byte)) return at;
  }
  return -1;
}

export function viewOfBytes(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
