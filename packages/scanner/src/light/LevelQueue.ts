// Pixels waiting their turn: the lowest level first, and first come, first served within a level.

export const LAST_LEVEL = 511;

export class LevelQueue {
  /** The level of the pixel that was taken last, or of a lower one added since. */
  level = 0;
  private readonly heads = new Int32Array(LAST_LEVEL + 1).fill(-1);
  private readonly tails = new Int32Array(LAST_LEVEL + 1);
  private readonly links: Int32Array;

  constructor(pixelCount: number) {
    this.links = new Int32Array(pixelCount);
  }

  add(pixel: number, level: number): void {
    this.links[pixel] = -1;
    if (this.heads[level] < 0) this.heads[level] = pixel;
    else this.links[this.tails[level]] = pixel;
    this.tails[level] = pixel;
    if (level < this.level) this.level = level;
  }

  /** Gives -1 when none is left. */
  take(): number {
    while (this.level < LAST_LEVEL && this.heads[this.level] < 0) this.level++;
    const pixel = this.heads[this.level];
    if (pixel >= 0) this.heads[this.level] = this.links[pixel];
    return pixel;
  }
}
