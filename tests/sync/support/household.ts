// One learner's stand-in server and devices, on fake timers.
import { groupChanges, type Question } from '@mistake-journal/shared';
import { A_MORNING, aUser, StandInServer, testId } from '@mistake-journal/shared/testing';
import { onTestFinished, vi } from 'vitest';
import { Device } from './Device';

/** Lets time pass; by default, enough for a push and everyone's next poll. */
export async function pass(milliseconds = 15_000): Promise<void> {
  await vi.advanceTimersByTimeAsync(milliseconds);
}

export function household(pageRecords?: number) {
  vi.useFakeTimers({ now: A_MORNING });
  onTestFinished(() => void vi.useRealTimers());
  const server = new StandInServer(aUser({ id: testId(), updatedAt: 0 }), pageRecords);
  const stored = () => groupChanges(server.changes());
  return {
    server,
    stored,
    storedQuestion: (id: string) => stored().questions.find((one) => one.id === id) as Question,
    device: (settings: Partial<Device> = {}) =>
      Object.assign(new Device(server.user, (request) => server.answer(request)), settings).start(),
  };
}

/** Two devices that both hold one question. */
export async function twoDevices(settingsOfA: Partial<Device> = {}) {
  const home = household();
  const [a, b] = [await home.device(settingsOfA), await home.device()];
  const id = await b.add();
  await pass();
  return { ...home, a, b, id };
}
