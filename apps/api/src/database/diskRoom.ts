// MongoDB aborts when its disk fills. So journals stop growing a little earlier, and a spare file is
// given up then, in case something else has taken the last of the room.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { logger } from '../config/logger';
import { diskFull } from '../utils/ApiError';
import { repeat } from '../utils/repeat';

const MEGABYTE = 2 ** 20;
const SPARE_BYTES = 32 * MEGABYTE;
/** Enough for what MongoDB has accepted and has yet to write into its tables. */
const ROOM_FOR_WRITES = 128 * MEGABYTE;
export const ROOM_TO_START = 48 * MEGABYTE;
const LOOK_EVERY_MS = 250;

let watchedFolder: string | undefined;

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Always true of a database that this process does not run. */
export async function hasRoom(): Promise<boolean> {
  return !watchedFolder || (await freeBytes(watchedFolder)) >= ROOM_FOR_WRITES;
}

export async function requireRoom(): Promise<void> {
  if (!(await hasRoom())) throw diskFull();
}

export async function tendSpare(folder: string): Promise<void> {
  const spare = join(folder, 'spare-room');
  const free = await freeBytes(folder);
  if (free < ROOM_FOR_WRITES - SPARE_BYTES) await rm(spare, { force: true });
  else if (free > ROOM_FOR_WRITES + 2 * SPARE_BYTES && !existsSync(spare)) {
    const megabyte = randomBytes(MEGABYTE);
    await writeFile(spare, Array(SPARE_BYTES / MEGABYTE).fill(megabyte));
  }
}

/** Gives back the way to stop. */
export function watchRoom(folder: string): () => void {
  watchedFolder = folder;
  let hadRoom = true;
  async function look(): Promise<void> {
    await tendSpare(folder);
    if (hadRoom === (await hasRoom())) return;
    hadRoom = !hadRoom;
    if (hadRoom) logger.info('the disk has room again');
    else logger.error('the disk under DATA_DIR is full: changes are refused until there is room');
  }
  const stop = repeat(look, LOOK_EVERY_MS, 'the disk could not be checked');
  return () => {
    watchedFolder = undefined;
    stop();
  };
}
