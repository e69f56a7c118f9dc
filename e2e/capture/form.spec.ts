import {
  addTypedQuestion,
  button,
  expect,
  expectAccessible,
  field,
  saveForm,
  test,
} from '../support';

test.beforeEach(({ openApp }) => openApp());

test('check 2, save rules: an empty form is refused, and a typed question is saved', async ({
  page,
}) => {
  await button(page, 'Add').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Add some text or at least one image.');
  await expectAccessible(page);
  await field(page, 'Question').fill('Solve 2x = 6');
  await saveForm(page);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByText('Solve 2x = 6').filter({ visible: true }).last()).toBeVisible();
});

test('tags and names are tidied, and "Save and add another" keeps the details', async ({
  page,
  account,
}) => {
  await button(page, 'Add').click();
  await field(page, 'Question').fill('First');
  await field(page, 'Subject').fill('Further  Maths');
  await field(page, 'Tags').fill('#Math, ＃math #b');
  await expect(button(page, /^Remove #/)).toHaveText(['#math', '#b']);
  await field(page, 'Tags').fill('left over');
  await page.getByRole('combobox', { name: 'Mistake type' }).selectOption('Careless');
  await button(page, 'Save and add another').click();

  await expect(field(page, 'Question')).toHaveValue('');
  await field(page, 'Question').fill('Second');
  await field(page, 'Subject').fill('further maths ');
  await saveForm(page);
  const details = { subject: 'Further Maths', tags: ['math', 'b', 'left over'] };
  await expect
    .poll(async () => (await account.get('/sync/pull?since=0')).body.questions)
    .toMatchObject([
      { text: 'First', mistakeType: 'careless', ...details },
      { text: 'Second', ...details },
    ]);
});

test('each tab gets its own draft back after a reload', async ({ page, context }) => {
  await button(page, 'Add').click();
  await field(page, 'Question').fill('In the first tab');
  const other = await context.newPage();
  await other.goto('/add');
  await expect(field(other, 'Question')).toHaveValue('');
  await field(other, 'Question').fill('In the second tab');
  await page.reload();
  await expect(field(page, 'Question')).toHaveValue('In the first tab');
  await other.reload();
  await expect(field(other, 'Question')).toHaveValue('In the second tab');
});

test('leaving asks first, and a discarded edit changes nothing', async ({ page }) => {
  await addTypedQuestion(page, { Question: 'As saved' });
  await button(page, 'Edit').click();
  await field(page, 'Question').fill('Changed');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Question')).toHaveValue('Changed');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await button(page, 'Edit').click();
  await expect(field(page, 'Question')).toHaveValue('As saved');
});

test('a respelled subject applies, pasted lines are tags, and chapters follow the subject', async ({
  page,
  account,
}) => {
  await button(page, 'Add').click();
  for (const [subject, chapter] of [
    ['Chemistry', 'Moles'],
    ['maths', 'Vectors'],
  ]) {
    await field(page, 'Question').fill(`On ${chapter}`);
    await field(page, 'Subject').fill(subject);
    await field(page, 'Chapter').fill(chapter);
    await button(page, 'Save and add another').click();
    await expect(field(page, 'Question')).toHaveValue('');
  }
  await field(page, 'Chapter').fill('');
  await expect(button(page, 'Use Vectors')).toBeVisible();
  await expect(button(page, 'Use Moles')).toBeHidden();
  await field(page, 'Question').fill('A long question. '.repeat(20));
  await saveForm(page);

  await button(page, 'Edit').click();
  await field(page, 'Subject').fill('Maths');
  await field(page, 'Tags').focus();
  await page.keyboard.insertText('signs\r\nunit slip\nrushed');
  await expect(button(page, /^Remove #/)).toHaveText(['#signs', '#unit slip', '#rushed']);
  await field(page, 'Tags').pressSequentially('typed\n');
  await expect(button(page, 'Remove #typed')).toBeVisible();
  await saveForm(page);
  await expect
    .poll(async () => (await account.get('/sync/pull?since=0')).body.questions)
    .toContainEqual(expect.objectContaining({ subject: 'Maths' }));

  await button(page, 'Duplicate').click();
  await expect(page.getByText(/\(copy\)/).first()).toBeAttached();
  await page.goto('/library');
  await expect(page.getByText('(copy)', { exact: true })).toBeInViewport({ ratio: 1 });
});
