// The installed `mistake-journal` command. It is bundled, with the built web app beside it.
import { fileURLToPath } from 'node:url';
import { SetupError } from '../utils/SetupError';
import { pair } from './pair';
import { runCommand } from './runCommand';
import { DEFAULT_NAME, serveApi, serveApp } from './serve';

const WEB_FOLDER = fileURLToPath(new URL('./web', import.meta.url));

const HELP = `Usage: mistake-journal [command]

Commands:
  start [NAME]  Start the database, the API and the web app, and print a link
                that signs in to the account NAME ("${DEFAULT_NAME}"). The default command.
  server        Start the database and the API alone.
  pair NAME     Print a pairing code for the account NAME, creating it if it is new.

Settings, from the environment or a .env file:
  PORT          The port to listen on (4600).
  HOST          The address to listen on (127.0.0.1; 0.0.0.0 opens it to the network).
  DATA_DIR      Where the private database is kept (~/.mistake-journal).
  MONGODB_URI   A replica set to use in place of the private database.

The rest are in docs/server.md.`;

const args = process.argv.slice(2);
const [command = 'start', ...words] = args;
const name = words.join(' ');

await runCommand(async () => {
  if (command === 'help' || args.includes('--help') || args.includes('-h')) console.log(HELP);
  else if (command === 'start') await serveApp(WEB_FOLDER, name || undefined);
  else if (command === 'server') await serveApi();
  else if (command === 'pair') await pair(name);
  else throw new SetupError(`There is no command "${command}".\n\n${HELP}`);
});
