// The scanner's analysis of a photo's small copies, for running in two engines.
import { findPage } from '../../../packages/scanner/src/detect/findPage';
import { measureLight } from '../../../packages/scanner/src/light/lighting';
import { runToEnd } from '../../../packages/scanner/src/steps';
import { findSkew } from '../../../packages/scanner/src/text/findSkew';

const pixelsOf = ({ data, ...size }) => ({ ...size, data: Uint8Array.from(data) });

export default function analyse({ page, text, light }) {
  const { paper } = runToEnd(measureLight(pixelsOf(light)));
  return {
    corners: runToEnd(findPage(pixelsOf(page))),
    skew: runToEnd(findSkew(pixelsOf(text))),
    paper: Array.from(paper.pixels),
  };
}
