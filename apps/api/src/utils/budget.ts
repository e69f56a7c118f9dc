// Lets work run, in order of arrival, while the sizes of all that is running fit within a total.
import { Semaphore } from 'async-mutex';

// The semaphore takes time in proportion to its value, so it counts shares and not bytes.
const SHARES = 512;

export type Budget = <Result>(size: number, work: () => Promise<Result>) => Promise<Result>;

export function budget(total: number): Budget {
  const semaphore = new Semaphore(SHARES);
  return (size, work) => semaphore.runExclusive(work, Math.ceil((size / total) * SHARES));
}
