// Long work is written as a generator, so that a phone can answer touches between its steps.

export type Steps<Result> = Generator<void, Result, void>;

/** Rows of a picture between two yields. */
export const ROWS_PER_STEP = 16;

export function runToEnd<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
