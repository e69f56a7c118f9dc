// Prints a pairing code from the server's own terminal, whether or not the server is running.
import { LIMITS, limitedText } from '@mistake-journal/shared';
import { openDatabase } from '../config/db';
import { pairingCodeForName } from '../modules/auth/auth.service';
import { SetupError } from '../utils/SetupError';

export function checkName(name: string): void {
  if (!name.trim()) throw new SetupError('Give the account a name, as in: pair Sam');
  const [problem] = limitedText('A name', LIMITS.detailLength).safeParse(name).error?.issues ?? [];
  if (problem) throw new SetupError(problem.message);
}

export async function pair(name: string): Promise<void> {
  checkName(name);
  const database = await openDatabase({ share: true });
  console.log(await pairingCodeForName(name).finally(database.close));
}
