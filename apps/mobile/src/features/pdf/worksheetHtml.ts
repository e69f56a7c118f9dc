// The one template, for the preview and for the file.
import { PREVIEW_WIDTH, type PaperName } from '../../lib/pdf/paper';
import type { Part } from './pageLayout';
import { stripsHtml } from './strips';
import { worksheetStyle } from './worksheetStyle';

const partHtml = ({ strips, height }: Part): string =>
  `<article style="min-height: ${height}px">${stripsHtml(strips)}</article>`;

export function worksheetHtml(pages: readonly Part[][], paper: PaperName): string {
  const body = pages.map((page) => `<div class="page">${page.map(partHtml).join('')}</div>`);
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=${PREVIEW_WIDTH}">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>Mistake Journal</title>
<style>${worksheetStyle(paper)}</style>
<body>${body.join('')}</body>
</html>`;
}
