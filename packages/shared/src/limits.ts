// Every limit that the app or the server enforces.

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  imagesPerQuestion: 10,
  imageLongEdge: 2000,
  jpegQuality: 0.8,
  coversPerImage: 200,
  pointsPerCover: 500,
  tagsPerQuestion: 20,
  tagLength: 30,
  textLength: 10_000,
  workingPoints: 10_000,
  detailLength: 100,
  notebookNameLength: 60,
  marks: 20,
  markLabelLength: 30,
  dailyLimit: 1000,
  pdfQuestions: 100,
  sourcePhotoBytes: 60 * MEGABYTE,
  sourcePhotoPixels: 110_000_000,
  keptSourceBytes: 200 * MEGABYTE,
  imageCacheBytes: 500 * MEGABYTE,
  pagesPerScan: 30,
  importedPdfBytes: 100 * MEGABYTE,
  uploadBytes: 8 * MEGABYTE,
  uploadPixels: 50_000_000,
  otherVersions: 10,
  pushRecords: 500,
  pushBytes: 5 * MEGABYTE,
  suggestionCandidates: 30,
  suggestionsShown: 10,
} as const;
