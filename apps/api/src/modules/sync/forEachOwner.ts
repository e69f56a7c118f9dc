// Runs a chore for many accounts. One that fails holds up no other, and is tried at the next sweep.
import { logger } from '../../config/logger';

export async function forEachOwner(
  ownerIds: string[],
  chore: (ownerId: string) => Promise<void>,
): Promise<void> {
  for (const ownerId of ownerIds) {
    await chore(ownerId).catch((err: unknown) =>
      logger.warn({ err, ownerId }, 'an account’s upkeep failed'),
    );
  }
}
