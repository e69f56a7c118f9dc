// Why a file cannot be used as a photo, in words for the student.
import { LIMITS } from '@mistake-journal/shared';

const CAUSES = {
  unreadable: 'could not be opened. It may have been moved or deleted',
  empty: 'is empty',
  'not-an-image': 'is not an image. Choose a JPEG, PNG, WebP or HEIC file',
  'cut-short': 'is cut short: the end of the file is missing',
  damaged: 'is damaged, or in a format that cannot be read here',
  heic: 'is a HEIC photo, which cannot be read here. Save it as a JPEG, or add it on your phone',
  'too-many-bytes': `is larger than the limit of ${LIMITS.sourcePhotoBytes / 2 ** 20} MB`,
  'too-many-pixels': `is larger than the limit of ${LIMITS.sourcePhotoPixels / 1e6} megapixels`,
  'too-long': `is too long: it would make more than ${LIMITS.pagesPerScan} images`,
};

export type PhotoProblem = keyof typeof CAUSES;

export class PhotoError extends Error {
  override name = 'PhotoError';
  readonly fileName: string;
  readonly problem: PhotoProblem;

  constructor(fileName: string, problem: PhotoProblem, cause?: unknown) {
    super(`“${fileName}” ${CAUSES[problem]}.`, { cause });
    this.fileName = fileName;
    this.problem = problem;
  }
}
