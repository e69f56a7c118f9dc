// Shows a screen once its draft has been read.
import type { ReactNode } from 'react';
import { Fragment } from 'react';
import type { Draft, DraftKind } from '../../features/drafts/draft';
import { useDraft, type HeldDraft } from '../../features/drafts/useDraft';
import { Banner } from '../Banner';
import { Screen } from '../Screen';

interface Props<D extends Draft> {
  kind: DraftKind<D>;
  title: string;
  children: (held: HeldDraft<D>) => ReactNode;
}

export function WithDraft<D extends Draft>({ kind, title, children }: Props<D>): ReactNode {
  const { held, problem } = useDraft(kind);
  if (held) return <Fragment key={held.draft.state.id}>{children(held)}</Fragment>;
  return problem ? (
    <Screen title={title} leave="close">
      <Banner tone="rose" message={problem} />
    </Screen>
  ) : null;
}
