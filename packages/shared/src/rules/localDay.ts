// Calendar days in a named time zone. date-fns knows only the device's zone, and its zone add-on
// needs offset formats that Hermes lacks, so this reads the wall clock through Intl.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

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

/** Clocks change only on a quarter hour, so one slow Intl call serves the whole quarter. */
function utcOffset(at: number, timeZone: string): number {
  const { clock, offsets } = zoneOrOwn(timeZone);
  const quarter = Math.floor(at / OFFSET_STEP) * OFFSET_STEP;
  let offset = offsets.get(quarter);
  if (offset === undefined) {
    const [month, day, year, hour, minute] = (clock.format(quarter).match(/\d+/g) ?? []).map(
      Number,
    );
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - quarter;
    if (offsets.size >= CACHED_OFFSETS) offsets.clear();
    offsets.set(quarter, offset);
  }
  return offset;
}

/** The local date, as a count of days from 1 January 1970. */
export function localDay(at: number, timeZone: string): number {
  return Math.floor((at + utcOffset(at, timeZone)) / DAY);
}

/** The first moment of a local date, also where a clock change skips or repeats midnight. */
export function startOfLocalDay(day: number, timeZone: string): number {
  const midnight = day * DAY;
  const candidates = [midnight - DAY, midnight + DAY].map(
    (nearby) => midnight - utcOffset(nearby, timeZone),
  );
  const earlier = Math.min(...candidates);
  return localDay(earlier, timeZone) >= day ? earlier : Math.max(...candidates);
}

export function startOfToday(now: number, timeZone: string): number {
  return startOfLocalDay(localDay(now, timeZone), timeZone);
}
