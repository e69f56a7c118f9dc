// Shows a document in a browser. A frame ignores the viewport tag, so it is scaled from outside.
import type { ReactNode } from 'react';
import type { HtmlViewProps } from './HtmlView';
import { PREVIEW_WIDTH } from './paper';

const SCROLL_BAR = 16;

export function HtmlView({ html, label, width }: HtmlViewProps): ReactNode {
  const scale = Math.min(1, width / (PREVIEW_WIDTH + SCROLL_BAR));
  const size = `${100 / scale}%`;
  return (
    <iframe
      title={label}
      srcDoc={html}
      style={{
        position: 'absolute',
        width: size,
        height: size,
        border: 0,
        transform: `scale(${scale})`,
        transformOrigin: '0 0',
      }}
    />
  );
}
