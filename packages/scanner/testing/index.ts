export { curled, type CurlOptions } from './curled';
export { examPage, type ExamPage, type ExamPageOptions, type ExamQuestion } from './examPage';
export { group, handwrite, print, widthOf, wrap, type Drawing, type Face } from './lettering';
export { photographed, type Photo, type PhotoOptions } from './photographed';
export { seededRandom, type Random } from './random';
export { smallCopy } from './smallCopy';
export { MARKS, SHEET, pictureOf, testSheet, type Picture } from './testSheet';
export { contentLost, generateScene, type Scene, type SceneOptions } from './scenes/scene';
export { areaOf, overlapRatio } from '../src/detect/shapes';
