// The crop editor over a source photo. Mount it to show it; it saves nothing but the filter's name.
import type { Recipe } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { useAccount } from '../../features/account/useAccount';
import type { Source } from '../../lib/scanner';
import { cropStartOf } from './cropStart';
import { ScanOverlay } from './ScanOverlay';

interface Props {
  source: Source;
  /** Without one, the editor finds the page itself. */
  recipe?: Recipe;
  title?: string;
  /** While its promise is pending the editor shows progress; if it fails, the problem. */
  onUse: (recipe: Recipe) => void | Promise<void>;
  onCancel: () => void;
}

export function CropEditor({ source, recipe, title = 'Scan', onUse, onCancel }: Props): ReactNode {
  const { journal } = useAccount();
  return (
    <ScanOverlay
      key={source.path}
      title={title}
      prepare={async () => cropStartOf(journal.files, source, recipe ?? { rotation: 0 })}
      onUse={(chosen) => onUse(chosen)}
      onCancel={onCancel}
    />
  );
}
