import { aQuestion } from '@mistake-journal/shared/testing';
import mongoose from 'mongoose';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../testing';
import { UserModel } from '../../models/user.model';
import { pullChanges } from './sync.service';

it('gives a question that is rewritten while its pull is under way', async () => {
  const server = await startTestServer();
  onTestFinished(() => mongoose.disconnect().then(() => server.dispose()));
  await mongoose.connect(server.mongoUri);
  const device = await server.signIn();
  const question = aQuestion();
  await device.post('/sync/push', { questions: [question] });

  // A request reads its account first, while its token is checked.
  const account = await UserModel.findById(device.user.id).lean();
  const edited = { ...question, text: 'Rewritten', updatedAt: question.updatedAt + 1 };
  await device.post('/sync/push', { questions: [edited] });
  const page = JSON.parse(await pullChanges(account, { since: 0, receipts: [] }));

  expect(page).toMatchObject({ questions: [{ text: 'Rewritten' }], hasMore: false });
}, 120_000);
