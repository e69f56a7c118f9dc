// Comparing and counting text as people type it.

/** Counts code points, so that an emoji or a rare Chinese character is one and not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function tidySpacing(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Equal for names that differ only in case, spacing or character width. "1 1" is not "11". */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/(\d)\s+(?=\d)|\s+/g, (_spaces, digit?: string) => (digit ? `${digit} ` : ''))
    .toLowerCase();
}

let nameOrder: Intl.Collator | undefined;

/** Alphabetical, with numbers by their value: Week 2 comes before Week 10. */
export function compareNames(a: string, b: string): number {
  nameOrder ??= new Intl.Collator(undefined, { numeric: true });
  return nameOrder.compare(a, b);
}

/** The spelling already in use for a name, or else the name tidied. */
export function knownSpelling(name: string, known: readonly string[]): string {
  const key = nameKey(name);
  return known.find((candidate) => nameKey(candidate) === key) ?? tidySpacing(name);
}

/** One spelling for each name, the most used names first. */
export function distinctNames(names: Iterable<string | undefined>): string[] {
  // Counting exact spellings first keeps the costly folding to one call for each.
  const spellings = new Map<string, number>();
  for (const name of names) if (name) spellings.set(name, (spellings.get(name) ?? 0) + 1);

  const groups = new Map<string, { name: string; uses: number }>();
  for (const [name, uses] of [...spellings].sort((a, b) => b[1] - a[1])) {
    const key = nameKey(name);
    const group = groups.get(key);
    if (group) group.uses += uses;
    else if (key) groups.set(key, { name: tidySpacing(name), uses });
  }
  return [...groups.values()].sort((a, b) => b.uses - a.uses).map((group) => group.name);
}

/** "1 question", "3 questions". */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
