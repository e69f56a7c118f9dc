// What screens use of the reader. It loads no model; the jobs are in ./jobs.
export * from './reading';
export type { ReaderJobs } from './jobs';
export { plainBoxAt, questionAt } from './questions/questionAt';
export type { FoundWriting } from './writing/findWriting';
export type { WritingMask } from './writing/strokes';
export type { HidingPlan, PageWriting } from './browser/writingJobs';
export type { PdfDrawing, PdfProblem } from './browser/pdfJobs';
export { answersInScheme } from './pdf/markScheme';
export { printIn, type PageText } from './pdf/pageText';
