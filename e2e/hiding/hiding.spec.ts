import { ringedOption } from '../../packages/reader/testing/ringedOption';
import { button, expect, expectAccessible, pickPhotos, saveForm, test, touch } from '../support';
import {
  examPhoto,
  middleOf,
  pickPages,
  savedQuestions,
  sheet,
  tapQuestion,
} from '../capture/exam';
import { openTab, rows, selectAll } from '../library/steps';
import { expectUnwritten, inkOf, inRegion, inkPoint } from './ink';

const MODEL = { timeout: 150_000 };
const figure = (page) => page.getByRole('img', { name: /^Question image 1/ }).last();

async function pickWrittenQuestion(page) {
  const { file, questions } = await examPhoto(2);
  const question = questions.find(({ answer, marking }) => answer && marking);
  await pickPages(page, [file]);
  await tapQuestion(page, question);
  return question;
}

async function saveAndLeave(page) {
  await button(page, 'Save 1 question').click();
  await expect(page.getByRole('heading', { name: '1 question saved' })).toBeVisible(MODEL);
  await page.goto('/');
}

async function preparedImage(account, isWanted = (image) => image.hidden) {
  const image = async () => (await savedQuestions(account, 1))[0].imageInfo[0];
  await expect.poll(async () => Boolean(isWanted(await image())), MODEL).toBe(true);
  return image();
}

test.beforeEach(({ openApp }) => openApp());

test('review, thumbnails and the PDF show the print and not the writing, on a second device too', async ({
  page,
  account,
  secondDevice,
}) => {
  test.slow();
  const question = await pickWrittenQuestion(page);
  // The restart comes before the model has finished.
  await saveAndLeave(page);
  const image = await preparedImage(account);
  const places = inRegion(question, image.recipe.region);
  expect((await savedQuestions(account, 1))[0].imagePaths).toEqual([image.path]);

  const tablet = await secondDevice();
  const fetched = [];
  tablet.on('request', (request) => fetched.push(request.url()));
  for (const device of [page, tablet]) {
    await openTab(device, 'Library');
    await expectUnwritten(rows(device).locator('img'), places);
    await selectAll(device);
    await button(device, 'Export PDF').click();
    await expectUnwritten(
      device.frameLocator('iframe[title="PDF preview"]').getByRole('img'),
      places,
    );

    await device.goto('/');
    await button(device, /^Start review/).click();
    await expectUnwritten(figure(device), places);
    await button(device, 'Show the original').click();
    await expect
      .poll(async () => (await inkOf(figure(device), places.answer)).dark)
      .toBeGreaterThan(0.01);
    await button(device, 'Hide it again').click();
    await expectUnwritten(figure(device), places);
    await button(device, 'Show answer').click();
    await expect
      .poll(async () => (await inkOf(figure(device), places.marking)).red)
      .toBeGreaterThan(0.01);
  }
  expect(
    fetched.filter((url) => /handwriting/.test(url)),
    'it needs no model',
  ).toEqual([]);
});

test('corrections made while picking and in review hold, through a turn and a duplicate', async ({
  page,
  account,
}) => {
  test.slow();
  const question = await pickWrittenQuestion(page);
  const tint = page.getByTestId('writing').last().locator('img').last();
  await expect(tint).toBeVisible(MODEL);

  await button(page, 'Hidden writing').click();
  await expect(page.getByText(/^Tap a stroke/)).toBeVisible(MODEL);
  await expectAccessible(page);
  const { x, y, width, height } = question.printed;
  await touch(
    sheet(page).last(),
    [x + width * 0.5, y + height * 0.1],
    [x + width * 0.7, y + height * 0.1],
  );
  await expect(button(page, 'Undo').last()).toBeEnabled();
  await button(page, 'Done').click();
  await saveAndLeave(page);
  const image = await preparedImage(account);
  expect(image.hiding.corrections).toMatchObject([{ hides: true }]);
  const places = inRegion(question, image.recipe.region);

  await button(page, /^Start review/).click();
  await button(page, 'Fix hiding').click();
  await expect(page.getByText(/^Tap a stroke/)).toBeVisible(MODEL);
  const photo = page.getByRole('img', { name: /^The photo with its handwriting/ }).last();
  await touch(sheet(page), await inkPoint(photo, places.marking, middleOf(places.marking)));
  await expect(button(page, 'Undo').last()).toBeEnabled(MODEL);
  await button(page, 'Done').click();
  await expect
    .poll(async () => (await inkOf(figure(page), places.marking)).dark, MODEL)
    .toBeGreaterThan(0.01);
  expect((await inkOf(figure(page), places.answer)).dark).toBeLessThan(0.004);

  const [{ id }] = await savedQuestions(account, 1);
  await page.goto(`/edit/${id}`);
  await button(page, 'Rotate').click();
  await button(page, 'Save').click();
  const turned = await preparedImage(account, ({ path, hidden }) => path !== image.path && hidden);
  expect(turned.hiding.corrections).toMatchObject([{ hides: true }, { hides: false, isTap: true }]);
  expect(turned.hidden.blankPath).toBeDefined();

  await page.goto(`/question/${id}`);
  await button(page, 'Duplicate').click();
  expect((await savedQuestions(account, 2))[1].imageInfo[0].hidden).toEqual(turned.hidden);
});

test('one switch leaves a batch as it is, and a selection hides it later', async ({
  page,
  account,
}) => {
  test.slow();
  const question = await pickWrittenQuestion(page);
  await button(page, 'Hidden writing').click();
  await page.getByRole('switch', { name: 'Hide handwriting' }).click();
  await button(page, 'Done').click();
  await saveAndLeave(page);
  const [{ imageInfo }] = await savedQuestions(account, 1);
  const places = inRegion(question, imageInfo[0].recipe.region);
  await openTab(page, 'Library');
  const thumbnail = rows(page).locator('img');
  await expect.poll(async () => (await inkOf(thumbnail, places.answer)).dark).toBeGreaterThan(0.01);

  await selectAll(page);
  await button(page, 'More').click();
  await button(page, /^Hide handwriting/).click();
  await preparedImage(account);
  await expectUnwritten(thumbnail, places);
});

test('where a ring touched an option, review offers to redraw all their marks alike', async ({
  page,
  account,
}) => {
  const { png, marks } = await ringedOption();
  await button(page, 'Add').click();
  await pickPhotos(page, [{ name: 'options.png', mimeType: 'image/png', buffer: png }]);
  await saveForm(page);
  await button(page, 'Review now').click();
  await expect(button(page, 'Skip')).toBeVisible();
  const offer = button(page, 'Redraw the option marks alike');
  await expect(offer).toBeVisible(MODEL);
  const inks = () => Promise.all(marks.map(async (mark) => (await inkOf(figure(page), mark)).dark));
  const printed = await inks();

  await offer.click();
  await preparedImage(account, ({ hidden }) => hidden?.isRedrawn);
  await expect(offer).toBeHidden();
  await expect.poll(inks).not.toEqual(printed);
  const redrawn = await inks();
  for (const [row, ink] of redrawn.entries()) {
    expect(ink).not.toBe(printed[row]);
    expect(ink).toBeGreaterThan(0.6 * Math.max(...redrawn));
  }
  expect(redrawn[1]).toBeGreaterThan(0.1);
  expect((await inkOf(figure(page), { x: 0, y: 0, width: 1, height: 1 })).red).toBe(0);
});
