import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import fc from 'fast-check';
import { linesOf } from './lineBreaks';
import { heightOf } from './pageLayout';
import { LEAST_SHRINK, piecesOf, readableSize } from './pictureSize';
import { exerciseOf } from './worksheet';
import { worksheetHtml } from './worksheetHtml';
import { worksheetPages } from './worksheetPages';
import { columnOf } from './worksheetStyle';

const OPTIONS = { layout: 2, paper: 'A4', withAnswers: true, withReflections: true };
const pictureOf = ({ image }) => ({ ...image, uri: image.path });
const photo = (size, more) => ({ path: 'a.jpg', role: 'question', covers: [], ...size, ...more });
const withPhotos = (imageInfo) => ({ imageInfo, imagePaths: imageInfo.map(({ path }) => path) });

function pagesOf(contents, changed = {}, logs = []) {
  const options = { ...OPTIONS, ...changed };
  const exercises = contents.map((fields) => exerciseOf(aQuestion(fields), logs, options));
  return worksheetPages(exercises, options, pictureOf);
}

test('no page is overfull or empty, and no photo is shrunk past 8 pt', () => {
  const side = fc.integer({ min: 40, max: 2000 });
  const lines = fc.integer({ min: 0, max: 70 }).map((count) => 'A line\n'.repeat(count));
  const question = fc.record({
    text: lines,
    answer: lines,
    sizes: fc.array(fc.record({ width: side, height: side }), { maxLength: 3 }),
  });
  const options = fc.record({
    layout: fc.constantFrom(1, 2, 'compact'),
    paper: fc.constantFrom('A4', 'Letter'),
  });
  fc.assert(
    fc.property(fc.array(question, { maxLength: 5 }), options, (questions, chosen) => {
      const contents = questions.map(({ sizes, ...words }) => ({
        ...words,
        ...withPhotos(sizes.map((size, index) => photo(size, { path: `${index}.jpg` }))),
      }));
      const pages = pagesOf(contents, chosen);
      const column = columnOf(chosen.paper);
      for (const page of pages) {
        expect(heightOf(page)).toBeLessThanOrEqual(column.height);
        for (const { strips, height } of page) expect(heightOf(strips)).toBeLessThanOrEqual(height);
      }
      const html = worksheetHtml(pages, chosen.paper);
      const printed = [...html.matchAll(/<img alt="Photo" width="(\d+)"/g)];
      const images = contents.flatMap(({ imageInfo }) => imageInfo);
      expect(printed).toHaveLength(images.length);
      images.forEach((image, index) => {
        const { width } = readableSize(image, image, column.width);
        expect(Number(printed[index][1])).toBeGreaterThanOrEqual(Math.floor(width * LEAST_SHRINK));
      });
    }),
    { seed: 7 },
  );
});

test('a part of a page is printed as large as it would be in the whole page', () => {
  const region = { x: 0, y: 0, width: 0.5, height: 0.2 };
  const [page, part] = [
    photo({ width: 1414, height: 2000 }),
    photo({ width: 1000, height: 566 }, { recipe: { region } }),
  ].map((image) => readableSize(image, image, 688).width);
  expect(page).toBe(680);
  expect(part).toBeCloseTo(340, -1);
});

test('a photo that has been read is sized by its own print', () => {
  const [small, large] = [0.02, 0.04].map((lineHeight) => {
    const image = photo({ width: 900, height: 2000 }, { printed: { lineHeight } });
    return readableSize(image, image, 688).height;
  });
  expect(small / large).toBeCloseTo(2, 1);
});

test('the pieces of a tall photo overlap, and hold all of it', () => {
  const [first, second, ...more] = piecesOf({ width: 300, height: 1700 }, 1, 960);
  expect(more).toEqual([]);
  expect(first).toMatchObject({ top: 0, whole: { width: 300, height: 1700 } });
  expect(first.height - second.top).toBeGreaterThan(24);
  expect(second.top + second.height).toBe(1700);
});

test('lines joined are the paragraph again', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (text) => {
      expect(linesOf(text, 10).join('')).toBe(text);
    }),
    { seed: 7 },
  );
  expect(linesOf('one two three four five', 6)).toEqual(['one two ', 'three four ', 'five']);
});

test('a compact sheet stays covered, and its key shows what is under the covers', () => {
  const image = photo({ width: 9, height: 9 }, { covers: [{ kind: 'area', points: [[0, 0]] }] });
  const question = aQuestion(withPhotos([image]));
  expect(exerciseOf(question, [], { ...OPTIONS, layout: 'compact' })).toMatchObject({
    figures: [{ isCovered: true }],
    answerFigures: [{ image, isCovered: false }],
  });
});

test('reflections print newest first with their type, without empty or reused parts', () => {
  const methodImage = { imagePath: 'method.jpg', width: 400, height: 300 };
  const methodWorking = [[[10, 10]]];
  const logs = [
    aLog({ questionId: 'q', at: 1, whyMissed: 'Rushed', concept: 'Chain rule', methodImage }),
    aLog({ questionId: 'q', at: 2 }),
    aLog({ questionId: 'q', at: 3, concept: 'Chain rule', methodImage, methodWorking }),
    aLog({ questionId: 'q', at: 4, mistakeType: 'misread' }),
  ];
  expect(exerciseOf(aQuestion(), logs, OPTIONS).reflections).toMatchObject([
    { at: 4, parts: [['Mistake type', 'Misread']] },
    { at: 3, parts: [['Concept I forgot', 'Chain rule']], working: methodWorking },
    { at: 1, parts: [['Why I missed it', 'Rushed']], figures: [] },
  ]);
  expect(worksheetHtml(pagesOf([{}], {}, logs), 'A4')).toMatch(/<svg.*src="method.jpg"/);
});
