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

/** At the foot of a page, half of the room to work will do. Undefined if the strips need more. */
function squeezed(strips: Strip[], left: number): Strip[] | undefined {
  const excess = heightOf(strips) - left;
  if (excess <= 0) return strips;
  const end = strips[strips.length - 1];
  if (end.role !== 'room' || excess > end.height / 2) return undefined;
  return [...strips.slice(0, -1), { ...end, height: end.height - excess }];
}

/** An article starts a new page when the last one is full, or would not hold all of it. */
export function intoPages(articles: readonly Article[], { height, perPage }: PageRules): Part[][] {
  const share = perPage ? Math.floor(height / perPage) : 0;
  const pages: Part[][] = [];
  for (const article of articles) {
    cutToPages(article, height).forEach((run, index) => {
      const last = pages.at(-1);
      const hasPlace = last && !index && last.length < (perPage ?? Infinity);
      const onLast = hasPlace && squeezed(run, height - heightOf(last));
      if (!onLast) pages.push([]);
      const [page, strips] = [pages[pages.length - 1], onLast || run];
      const given = Math.min(Math.max(heightOf(strips), share), height - heightOf(page));
      page.push({ strips, height: given });
    });
  }
  return pages;
}
