// iOS can refuse a WebAssembly memory whose maximum is 4 GB, however little of it is used.
/// <reference lib="dom" />
const MOST_PAGES = 2 ** 30 / 2 ** 16;

export function capMemory(): void {
  WebAssembly.Memory = new Proxy(WebAssembly.Memory, {
    construct: (Memory, [wanted]: [WebAssembly.MemoryDescriptor]) =>
      new Memory({ ...wanted, maximum: Math.min(wanted.maximum ?? MOST_PAGES, MOST_PAGES) }),
  });
}
