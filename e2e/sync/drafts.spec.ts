// Edit forms and Recently deleted, while another device changes the same question.
import { editRecord, RECORD_KINDS } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import { noise, pullAll } from '../../tests/sync/support/http';
import { shown } from '../review/session';
import { button, expect, expectAccessible, field, saveForm, test as base } from '../support';

const test = base.extend({
  /** A question that is open on the page, and the way to edit it on another device. */
  elsewhere: async ({ page, account, seed, openApp }, use) => {
    const question = aQuestion({ text: 'As first written', tags: ['old'], imagePaths: ['a.jpg'] });
    const jpeg = await noise().jpeg().toBuffer();
    await seed({
      questions: [question],
      reviewLogs: [aLog({ questionId: question.id, concept: 'Chain rule' })],
      images: { 'a.jpg': jpeg, 'b.jpg': jpeg, 'c.jpg': jpeg },
    });
    await openApp();
    await button(page, /^As first written/).click();
    await use(async (fields) => {
      const [stored] = (await pullAll(account)).questions;
      const edited = editRecord(stored, { fields, now: Date.now() }, RECORD_KINDS.questions);
      await account.post('/sync/push', { questions: [edited] });
      const { cursor } = await pullAll(account);
      // The page asks for what follows only once it has stored the edit.
      await page.waitForRequest(
        (request) => Number(new URL(request.url()).searchParams.get('since')) >= cursor,
      );
    });
  },
});

async function keepForLater(page, text) {
  await button(page, 'Edit').click();
  await field(page, 'Question').fill(text);
  await button(page, 'Close').click();
  await button(page, 'Keep for later').click();
}

test('an open form, and a draft that was left, save only their changes', async ({
  page,
  account,
  elsewhere,
}) => {
  const stored = async () => (await pullAll(account)).questions;
  await button(page, 'Edit').click();
  await field(page, 'Question').fill('Retyped');
  await elsewhere({ tags: ['old', 'new'], imagePaths: ['a.jpg', 'b.jpg'] });
  await saveForm(page);
  await expect
    .poll(stored)
    .toMatchObject([{ text: 'Retyped', tags: ['old', 'new'], imagePaths: ['a.jpg', 'b.jpg'] }]);

  await keepForLater(page, 'Drafted');
  await elsewhere({ answer: 'From the tablet', imagePaths: ['b.jpg', 'c.jpg'] });
  await button(page, 'Edit').click();
  await expect(field(page, 'Question')).toHaveValue('Drafted');
  await saveForm(page);
  await expect
    .poll(stored)
    .toMatchObject([
      { text: 'Drafted', answer: 'From the tablet', imagePaths: ['b.jpg', 'c.jpg'] },
    ]);

  await keepForLater(page, 'Not wanted');
  await button(page, 'Edit').click();
  await button(page, 'Start afresh').click();
  await expect(field(page, 'Question')).toHaveValue('Drafted');
  await button(page, 'Close').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Question')).toHaveValue('Drafted');
});

test('the draft of a deleted question is saved as new, and Recently deleted restores the old one', async ({
  page,
  account,
  elsewhere,
}) => {
  await button(page, 'Edit').click();
  await field(page, 'Question').fill('Worth keeping');
  await elsewhere({ deleted: true });
  await expectAccessible(page);
  await button(page, 'Save as a new question').click();
  await expect(shown(page, 'Worth keeping').first()).toBeVisible();
  await expect
    .poll(async () => (await pullAll(account)).questions)
    .toMatchObject([
      { deleted: true },
      { text: 'Worth keeping', tags: ['old'], imagePaths: ['a.jpg'] },
    ]);

  await page.goto('/settings');
  await button(page, /^Recently deleted/).click();
  await expect(shown(page, '30 days left')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Restore As first written').click();
  await expect(shown(page, 'Nothing deleted lately')).toBeVisible();
  await page.goto('/library');
  await button(page, /^As first written/).click();
  await expect(button(page, 'Zoom into question image 1').locator('img').first()).toBeVisible();
  await button(page, 'Show answer').click();
  await expect(shown(page, 'Chain rule')).toBeVisible();
});
