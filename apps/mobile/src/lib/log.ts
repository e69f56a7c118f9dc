// The latest things that went wrong, for "Copy diagnostics". An error's message can quote what the
// learner wrote, so an entry holds only fixed words, and the error's kind and codes.
const ENTRIES_KEPT = 200;
const CODE = /^[\w.-]{1,40}$/;

/** Only a literal, so that no journal text can be passed in. */
type Fixed<Words extends string> = string extends Words ? never : Words;

const entries: string[] = [];

function codesOf(error: unknown): string[] {
  const { name, code, status } = Object(error) as Record<string, unknown>;
  return [name, code, status].flatMap((part) => (part && CODE.test(`${part}`) ? `${part}` : []));
}

export const log = {
  warn<Words extends string>(event: Fixed<Words>, error?: unknown): void {
    entries.push([new Date().toISOString(), event, ...codesOf(error)].join(' · '));
    if (entries.length > ENTRIES_KEPT) entries.shift();
  },
  /** Oldest first. */
  read: (): readonly string[] => entries,
};

/** For a failure that the learner need not hear of: `work().catch(logged('tidying failed'))`. */
export const logged =
  <Words extends string>(event: Fixed<Words>) =>
  (error: unknown): undefined =>
    void log.warn<Words>(event, error);
