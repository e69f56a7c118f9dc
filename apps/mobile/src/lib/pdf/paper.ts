// The A4 page that a PDF is printed on, in the units that each printer of HTML wants.

/** For expo-print. */
export const PAPER_POINTS = { width: 595, height: 842, margin: 39 };

/** For CSS, which has four pixels to three points. */
export const PAPER = { width: 793, height: 1122, margin: 52 };

/** A page with the desk around it, as the preview shows it. */
export const PREVIEW_WIDTH = PAPER.width + 48;
