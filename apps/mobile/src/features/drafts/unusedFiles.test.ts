import { DAY } from '@mistake-journal/shared';
import { aQuestion, testId } from '@mistake-journal/shared/testing';
import { journalOf } from '../account/accountActions';
import { sweepImages } from './unusedFiles';

test('with no server, an image goes once two sweeps have found no record that names it', async () => {
  const journal = await journalOf(testId());
  for (const name of ['deleted.jpg', 'stray.jpg', 'undone.jpg']) {
    await journal.files.write('images', name, Uint8Array.of(1));
  }
  const save = (fields) =>
    journal.transact((transaction) => transaction.save('questions', aQuestion(fields)));
  async function afterSweep() {
    await sweepImages(journal, Date.now() + 2 * DAY);
    return (await journal.files.list('images')).map(({ name }) => name).sort();
  }
  await save({ imagePaths: ['deleted.jpg'], deleted: true });
  expect(await afterSweep()).toHaveLength(3);
  await save({ imagePaths: ['undone.jpg'] });
  expect(await afterSweep()).toEqual(['deleted.jpg', 'undone.jpg']);
});
