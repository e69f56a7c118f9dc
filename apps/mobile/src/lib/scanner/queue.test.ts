import { JobDropped, createQueue } from './queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('jobs run one at a time, urgent ones first, and a failure costs only its own job', async () => {
  const enqueue = createQueue(async () => {}, 100);
  const log = [];
  const job = (name) => async () => {
    log.push(`${name} starts`);
    await Promise.resolve();
    log.push(`${name} ends`);
    if (name === 'bad') throw new Error(name);
    return name;
  };
  const unwanted = new AbortController();
  const all = Promise.allSettled([
    enqueue(job('bad')),
    enqueue(job('dropped'), { signal: unwanted.signal }),
    enqueue(job('late')),
    enqueue(job('urgent'), { isUrgent: true }),
  ]);
  unwanted.abort();
  expect(await all).toMatchObject([
    { reason: new Error('bad') },
    { reason: expect.any(JobDropped) },
    { value: 'late' },
    { value: 'urgent' },
  ]);
  expect(log).toEqual(
    ['urgent', 'bad', 'late'].flatMap((name) => [`${name} starts`, `${name} ends`]),
  );
});

test('it rests once, and only after a quiet while', async () => {
  const rest = jest.fn(async () => {});
  const enqueue = createQueue(rest, 100);
  for (let jobs = 0; jobs < 3; jobs++) {
    await enqueue(async () => {});
    await jest.advanceTimersByTimeAsync(60);
  }
  expect(rest).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(rest).toHaveBeenCalledTimes(1);
});
