// Keeps two browser tabs from working on one thing. A tab's claims end when it closes or reloads.

/** This tab's claims, each until the browser has let go of it, which is later than its release. */
const own = new Set<string>();

export async function claim(name: string): Promise<(() => void) | undefined> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { ifAvailable: true }, (lock) => {
        if (!lock) return resolve(undefined);
        own.add(name);
        return new Promise<boolean>((release) => resolve(() => release(true)));
      })
      .then((wasHeld) => wasHeld && own.delete(name), reject);
  });
}

/** The names that other tabs hold. */
export async function claimedNames(): Promise<string[]> {
  const ownNames = [...own];
  const { held = [] } = await navigator.locks.query();
  return held.flatMap(({ name }) => (name && !ownNames.includes(name) ? name : []));
}
