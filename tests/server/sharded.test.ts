// The shard keys that docs/server.md gives, on a real cluster of two shards.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { abandonWrite, startTestServer } from '@mistake-journal/api/testing';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { expect, it, onTestFinished } from 'vitest';
import { mongodProgram } from '../../apps/api/src/database/program';
import { asAdmin } from '../../apps/api/src/database/replicaSet';
import { freePort, isListening } from '../../apps/api/src/utils/ports';
import { noise, pullAll } from '../sync/support/http';

const PATIENCE = { timeout: 90_000 };
const mongod = await mongodProgram();
// Only conda-forge's package brings it.
const mongos = mongod.replace(/mongod(?=(\.exe)?$)/, 'mongos');

async function start(program, args) {
  const port = await freePort();
  const child = spawn(program, [`--port=${port}`, '--bind_ip=127.0.0.1', ...args], {
    stdio: 'ignore',
  });
  const ended = once(child, 'exit');
  onTestFinished(() => child.kill('SIGKILL') && ended);
  await expect.poll(() => isListening(port), PATIENCE).toBe(true);
  return `127.0.0.1:${port}`;
}

async function startSet(name, role) {
  const folder = mkdtempSync(join(tmpdir(), 'mistake-journal-shard-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  const host = await start(mongod, [role, `--replSet=${name}`, `--dbpath=${folder}`]);
  await asAdmin(`mongodb://${host}/?directConnection=true`, (admin) =>
    admin.command({ replSetInitiate: { _id: name, members: [{ _id: 0, host }] } }),
  );
  return `${name}/${host}`;
}

it.skipIf(!existsSync(mongos))(
  'one account’s images split across shards',
  { timeout: 300_000 },
  async () => {
    const config = await startSet('config', '--configsvr');
    const shards = [await startSet('a', '--shardsvr'), await startSet('b', '--shardsvr')];
    const uri = `mongodb://${await start(mongos, [`--configdb=${config}`])}/journal`;
    const run = (command) => asAdmin(uri, (admin) => admin.command(command));
    for (const addShard of shards) await run({ addShard });
    await run({ enableSharding: 'journal', primaryShard: 'a' });
    const server = await startTestServer({ env: { MONGODB_URI: uri } });
    onTestFinished(() => server.dispose());
    const account = await server.signIn();
    await run({ shardCollection: 'journal.records', key: { ownerId: 1 } });
    await run({ shardCollection: 'journal.images', key: { ownerId: 1, path: 1 } });
    const middle = { ownerId: account.user.id, path: 'm' };
    await run({ split: 'journal.images', middle });
    await run({ moveChunk: 'journal.images', find: middle, to: 'b' });

    const jpeg = await noise().jpeg().toBuffer();
    const question = aQuestion({ imagePaths: ['a.jpg', 'z.jpg'] });
    const push = async (changes) => (await account.post('/sync/push', changes)).body.rejected;
    for (const path of question.imagePaths) {
      expect((await account.upload(jpeg, path)).status).toBe(200);
      expect((await account.delete(`/media/${path}`)).status).toBe(204);
    }
    expect(
      await push({ questions: [question], reviewLogs: [aLog({ questionId: question.id })] }),
    ).toEqual([]);
    for (const path of question.imagePaths)
      expect((await account.get(`/media/${path}`)).body).toEqual(jpeg);

    onTestFinished((await abandonWrite(uri, account.user.id)).close);
    const edited = { ...question, text: 'Edited', updatedAt: question.updatedAt + 1 };
    expect(await push({ questions: [edited] })).toEqual([]);
    expect((await pullAll(account)).questions).toMatchObject([{ text: 'Edited' }]);
    await expect.poll(() => server.log, PATIENCE).toContain('abandoned transactions were ended');
    expect((await account.delete('/account')).status).toBe(204);
  },
);
