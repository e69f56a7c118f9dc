// Keeps two browser tabs from working on one thing. A tab's claims end when it closes or reloads.

export function claim(name: string): Promise<(() => void) | undefined> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { ifAvailable: true }, (lock) =>
        lock ? new Promise<void>((release) => resolve(release)) : resolve(undefined),
      )
      .catch(reject);
  });
}

export async function claimedNames(): Promise<string[]> {
  const { held = [] } = await navigator.locks.query();
  return held.flatMap((lock) => lock.name ?? []);
}
