// What would be lost with this device.
import type { Journal } from '../../storage/Journal';
import { isOnServer, usedImages } from './images/ImageStock';

/** The records and images that the server does not have yet. */
export async function countUnsynced(journal: Journal): Promise<number> {
  await journal.catchUp();
  const used = usedImages(journal);
  const files = await journal.files.list('images');
  const images = files.filter(({ name }) => used.has(name) && !isOnServer(journal, name));
  return journal.countUnsynced() + images.length;
}
