// Calendar days in a named time zone. date-fns knows only the device's zone, and its zone add-on
// needs offset formats that Hermes lacks, so this reads the wall clock through Intl.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The day turns at 04:00, because students work past midnight. */
const DAY_TURNS_AT = 4 * HOUR;

export interface Moment {
  now: number;
  timezone: string;
}

const OFFSET_STEP = 15 * MINUTE;
const CACHED_OFFSETS = 50_000;

interface Zone {
  clock: Intl.DateTimeFormat;
  offsets: Map<number, number>;
}

const zones = new Map<string, Zone>();

function zoneNamed(timeZone: string): Zone {
  // Names ignore case, so one key for all spellings keeps this map bounded.
  const key = timeZone.toLowerCase();
  let zone = zones.get(key);
  if (!zone) {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zone = { clock, offsets: new Map() };
    zones.set(key, zone);
  }
  return zone;
}

export function isTimeZone(name: string): boolean {
  try {
    zoneNamed(name);
    return true;
  } catch {
    // Intl has no other way to say that it lacks a zone.
    return false;
  }
}

/** A phone may lack a name that another device wrote, such as Europe/Kyiv. Its own zone stands in. */
function zoneOrOwn(name: string): Zone {
  return zoneNamed(isTimeZone(name) ? name : Intl.DateTimeFormat().resolvedOptions().timeZone);
}

function offsetAt(at: number, { clock, offsets }: Zone): number {
  let offset = offsets.get(at);
  if (offset === undefined) {
    const [month, day, year, hour, minute] = (clock.format(at).match(/\d+/g) ?? []).map(Number);
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - at;
    if (offsets.size >= CACHED_OFFSETS) offsets.clear();
    offsets.set(at, offset);
  }
  return offset;
}

/** Intl is slow, so it is asked once for a day, and by the quarter hour only when clocks change. */
function utcOffset(at: number, timeZone: string): number {
  const zone = zones.get(timeZone.toLowerCase()) ?? zoneOrOwn(timeZone);
  const day = Math.floor(at / DAY) * DAY;
  const offset = offsetAt(day, zone);
  if (offset === offsetAt(day + DAY, zone)) return offset;
  return offsetAt(Math.floor(at / OFFSET_STEP) * OFFSET_STEP, zone);
}

/** The local date, as a count of days from 1 January 1970. */
export function localDay(at: number, timeZone: string): number {
  return Math.floor((at + utcOffset(at, timeZone)) / DAY);
}

/** The date of the day being lived: until 04:00, still the one before. */
export function studyDay(at: number, timeZone: string): number {
  return Math.floor((at + utcOffset(at, timeZone) - DAY_TURNS_AT) / DAY);
}

/** 04:00 on a local date, also where a clock change skips or repeats it. */
export function startOfStudyDay(day: number, timeZone: string): number {
  const wallClock = day * DAY + DAY_TURNS_AT;
  const candidates = [wallClock - DAY, wallClock + DAY].map(
    (nearby) => wallClock - utcOffset(nearby, timeZone),
  );
  const earlier = Math.min(...candidates);
  return studyDay(earlier, timeZone) >= day ? earlier : Math.max(...candidates);
}

let lastAsked = { now: NaN, timezone: '', day: 0, start: 0 };

/** The study day of a moment, and when it began. Lists ask this for each of their questions. */
export function dayOf({ now, timezone }: Moment): { day: number; start: number } {
  if (now !== lastAsked.now || timezone !== lastAsked.timezone) {
    const day = studyDay(now, timezone);
    lastAsked = { now, timezone, day, start: startOfStudyDay(day, timezone) };
  }
  return lastAsked;
}

export function startOfToday(now: number, timezone: string): number {
  return dayOf({ now, timezone }).start;
}
