// The process behind `startTestServer`: the real server, plus pairing codes on request.
import { pairingCodeForName } from '../src/modules/auth/auth.service';
import { startServer } from '../src/server';

const server = await startServer(process.argv[2]);
const stop = () => server.stop().then(() => process.exit(0));
if (!process.connected) await stop();
process.once('disconnect', stop);
process.on('message', async ({ id, name }: { id: string; name: string }) => {
  process.send!({ id, code: await pairingCodeForName(name) });
});
process.send!({ port: server.port, mongoUri: server.database.uri });
