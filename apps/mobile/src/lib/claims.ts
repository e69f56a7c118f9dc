// Keeps two running copies of the app from working on one thing. A phone runs only one copy.

/** Resolves with the way to give the name up, or with nothing while another copy holds it. */
export async function claim(_name: string): Promise<(() => void) | undefined> {
  return () => {};
}

export async function claimedNames(): Promise<string[]> {
  return [];
}
