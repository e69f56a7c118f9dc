// What a phone's Hermes has and the one on npm lacks. Nothing that phones lack belongs here.

function at(this: ArrayLike<unknown>, index: number) {
  return this[index < 0 ? this.length + index : index];
}

for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  if (!prototype.at) Object.defineProperty(prototype, 'at', { value: at });
}

/** Phones get Intl from the system. This one knows the zones `UTC` and `Etc/GMT±N`. */
class DateTimeFormat {
  private readonly offset: number;

  constructor(_locale?: string, { timeZone = 'UTC' } = {}) {
    this.offset = -Number(/[+-]\d+$/.exec(timeZone) ?? 0) * 3_600_000;
  }

  format(time: number) {
    const [year, month, day, hour, minute] = new Date(time + this.offset).toISOString().split(/\D/);
    return `${month}/${day}/${year}, ${hour}:${minute}`;
  }
}

Object.assign(globalThis, { Intl: { DateTimeFormat } });
