// Runs a command to its end, and turns a problem with the set-up into a one-line message.
import { SetupError } from '../utils/SetupError';

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
