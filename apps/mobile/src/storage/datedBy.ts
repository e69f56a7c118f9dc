// Dates a change by the server's clock, as far as this device knows it.
import { EVENT_LEEWAY } from '@mistake-journal/shared';

export interface Times {
  edit: number;
  /** Today follows the device's clock, so reviews do too unless that is days out. */
  event: number;
}

interface ServerClock {
  clockOffset: number;
  lastServerTime: number;
}

export function datedBy(deviceTime: number, { clockOffset, lastServerTime }: ServerClock): Times {
  const corrected = deviceTime + clockOffset;
  const isPossible = (time: number): boolean => time >= lastServerTime - EVENT_LEEWAY;
  if (Math.abs(clockOffset) <= EVENT_LEEWAY && isPossible(deviceTime)) {
    return { edit: corrected, event: deviceTime };
  }
  // The clock may have been set since the server was last heard: the earliest possible time is safest.
  const possible = [deviceTime, corrected].filter(isPossible);
  const time = possible.length ? Math.min(...possible) : lastServerTime;
  return { edit: time, event: time };
}
