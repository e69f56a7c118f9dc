// Deals strips out to pages. The document breaks its own pages, so the preview has those of the
// PDF whichever engine prints it. Measures are in CSS pixels.

/** The tags around a run of strips. A run that goes on to another page is opened again there. */
export interface Wrapper {
  open: string;
  close: string;
}

/** A band across the page, which is never cut. */
export interface Strip {
  html: string;
  /** At most. */
  height: number;
  /** From the outside in. */
  within: Wrapper[];
  /** A heading is never left at the foot of a page. Room to work gives way there. */
  role?: 'heading' | 'room';
}

/** A question, or its entry in the key. */
export interface Article {
  strips: Strip[];
  /** Heads it on each later page. */
  continued: Strip;
}

/** What one page has of an article, and the height that this is given. */
export interface Part {
  strips: Strip[];
  height: number;
}

export interface PageRules {
  height: number;
  /** Undefined for as many as fit. */
  perPage?: number;
}

export const heightOf = (bands: readonly { height: number }[]): number =>
  bands.reduce((sum, { height }) => sum + height, 0);

function cutToPages({ strips, continued }: Article, pageHeight: number): Strip[][] {
  const runs: Strip[][] = [[]];
  let left = pageHeight;
  strips.forEach((strip, index) => {
    if (strip.role === 'room') {
      const height = Math.max(0, Math.min(strip.height, left));
      runs[runs.length - 1].push({ ...strip, height });
      left -= height;
      return;
    }
    const next = strip.role === 'heading' ? (strips[index + 1]?.height ?? 0) : 0;
    const followsHeading = strips[index - 1]?.role === 'heading';
    if (index > 0 && !followsHeading && strip.height + next > left) {
      runs.push([continued]);
      left = pageHeight - continued.height;
    }
    runs[runs.length - 1].push(strip);
    left -= strip.height;
  });
  return runs;
}

/** An article starts a new page when the last one is full, or would not hold all of it. */
export function intoPages(articles: readonly Article[], { height, perPage }: PageRules): Part[][] {
  const share = perPage ? Math.floor(height / perPage) : 0;
  const pages: Part[][] = [];
  for (const article of articles) {
    cutToPages(article, height).forEach((strips, index) => {
      const needed = heightOf(strips);
      const last = pages.at(-1);
      const fitsHere =
        last && !index && last.length < (perPage ?? Infinity) && heightOf(last) + needed <= height;
      const page = fitsHere ? last : [];
      if (!fitsHere) pages.push(page);
      page.push({ strips, height: Math.min(Math.max(needed, share), height - heightOf(page)) });
    });
  }
  return pages;
}
