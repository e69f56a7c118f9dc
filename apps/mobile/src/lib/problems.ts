// Turns a failure into a sentence for the learner.
import { ZodError } from 'zod';

// The browser's, SQLite's, POSIX's and iOS's words for a full disk.
const FULL_DISK = /quota|disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space/i;

export function describeProblem(error: unknown): string {
  if (error instanceof ZodError) return error.issues[0].message;
  if (FULL_DISK.test(String(error))) {
    return 'This device is out of storage space. Free some, then try again.';
  }
  return error instanceof Error && error.message
    ? error.message
    : 'Something went wrong. Try again.';
}
