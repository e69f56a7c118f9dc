// "Pick your mistakes": picks the questions on each page, covers their answers and saves them.
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Batch } from '../../features/capture/batch';
import { describeBox, isQuestion, type PlacedBox } from '../../features/capture/boxes';
import { tapToPick } from '../../features/capture/tapToPick';
import { usePicking, type Picking } from '../../features/capture/usePicking';
import type { Tool } from '../../features/covers/touches';
import type { OpenDraft } from '../../features/drafts/OpenDraft';
import { useDraftState } from '../../features/drafts/useDraft';
import { draftHiding } from '../../features/hiding/switchHiding';
import { themedStyles } from '../../theme/useTheme';
import { MarkupCanvas } from '../covers/MarkupCanvas';
import type { ShapeLook } from '../covers/ShapeOutline';
import { PhotoTrouble } from '../drafts/PhotoTrouble';
import { Preparing } from '../drafts/Preparing';
import { WritingEditor } from '../hiding/WritingEditor';
import { WritingTint } from '../hiding/WritingLayer';
import { IconButton } from '../IconButton';
import { fill, Row, untouchable } from '../layout';
import { Screen } from '../Screen';
import { Hint } from '../Text';
import { UndoButton } from '../UndoButton';
import { useTask } from '../useTask';
import { BatchDetails } from './BatchDetails';
import { FoundQuestions } from './FoundQuestions';
import { PageBar } from './PageBar';
import { PageMenu } from './PageMenu';
import { PickTools } from './PickTools';
import { SaveBatch } from './SaveBatch';
import { useBatchScheme } from './useBatchScheme';

/** Below this the details give up their line to the page. */
const SHORT_SCREEN = 760;

function hintFor(tool: Tool, { selected, findings }: Picking): string {
  if (tool === 'brush') return 'Paint over what should stay hidden.';
  if (selected?.kind === 'cover') return 'Drag the cover to move it, or a dot to resize.';
  if (tool === 'cover') return 'Drag over what should stay hidden.';
  if (selected) return 'Drag a dot to resize. Tap its number to unpick.';
  return findings?.questions.length
    ? 'Tap each question that you got wrong.'
    : 'Tap a question or drag a box around it.';
}

function lookOf({ schemeAnswers }: Batch, box?: PlacedBox): ShapeLook {
  // A box that is still being drawn has no number yet.
  if (!box) return { label: 'New box', badge: '+' };
  const { label, badge } = describeBox(box);
  if (schemeAnswers[box.id] && isQuestion(box))
    return { label: `${label}, with its answer`, badge: `${badge} ✓` };
  return { label, badge, tone: box.role === 'answer' ? 'emerald' : 'violet' };
}

export function PickMistakes({ draft }: { draft: OpenDraft<Batch> }): ReactNode {
  const styles = useStyles();
  const batch = useDraftState(draft);
  const picking = usePicking(draft);
  const [tool, setTool] = useState<Tool>('box');
  const [opened, open] = useState<'menu' | 'crop'>();
  const [isCorrecting, setCorrecting] = useState(false);
  const { page, index, placed } = picking;
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const saving = useTask();
  const [addScheme, scheme] = useBatchScheme(draft, placed);
  // A change made while the batch is being saved would be left out of it.
  const lock = saving.busy && untouchable;

  const bar = <PageBar picking={picking} count={batch.photos.length} onCrop={() => open('crop')} />;
  const actions = (
    <>
      <UndoButton disabled={!picking.canUndo} onPress={picking.undo} />
      <IconButton icon={Ellipsis} label="More for this page" onPress={() => open('menu')} />
    </>
  );
  const footer = (
    <View style={styles.narrow}>
      <View style={lock} {...{ inert: saving.busy }}>
        <PickTools
          photos={batch.photos}
          picking={picking}
          tool={tool}
          onTool={setTool}
          onHandwriting={() => setCorrecting(true)}
        />
        {!isShort && <BatchDetails draft={draft} />}
      </View>
      <Row gap="sm" style={isShort && styles.apart}>
        {isShort && !saving.busy && <BatchDetails draft={draft} isCompact />}
        <View style={fill}>
          <SaveBatch
            draft={draft}
            placed={placed}
            saving={saving}
            isTight={isShort}
            onShowPage={picking.turnTo}
          />
        </View>
      </Row>
    </View>
  );
  return (
    <Screen
      title="Pick your mistakes"
      leave="close"
      layout="bare"
      wide
      actions={!saving.busy && actions}
      footer={footer}
    >
      <View style={[styles.narrow, styles.top]}>
        <Hint numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {hintFor(tool, picking)}
        </Hint>
        <PhotoTrouble draft={draft} />
      </View>
      <View style={[fill, lock]} {...{ inert: saving.busy }}>
        {page ? (
          <MarkupCanvas
            key={page.image.path}
            image={page.image}
            label={`Page ${index + 1}`}
            markup={picking.markup}
            selected={picking.selected}
            tool={tool}
            lookOf={(id) =>
              lookOf(
                batch,
                placed.find((box) => box.id === id),
              )
            }
            onChange={picking.change}
            onSelect={picking.select}
            onTap={(at, scene) => tool === 'box' && tapToPick(picking, at, scene)}
            under={(zoom) => (
              <>
                <WritingTint image={page.image} />
                {tool === 'box' && <FoundQuestions picking={picking} zoom={zoom} />}
              </>
            )}
            fillsWidth
            bar={bar}
          />
        ) : (
          <>
            {batch.photos[index].problem ? (
              <View style={fill} />
            ) : (
              <Preparing message={`Preparing page ${index + 1}…`} />
            )}
            <View style={[styles.narrow, styles.bar]}>{bar}</View>
          </>
        )}
      </View>
      {page && isCorrecting && (
        <WritingEditor
          image={page.image}
          scope={batch.photos.length > 1 ? 'On every page of this batch' : undefined}
          onSave={(edited, hiding) => draftHiding(draft, edited, hiding)}
          onClose={() => setCorrecting(false)}
        />
      )}
      <PageMenu
        draft={draft}
        picking={picking}
        opened={opened}
        onOpen={open}
        onScheme={addScheme}
      />
      {scheme}
    </Screen>
  );
}

const useStyles = themedStyles(({ column, spacing }) => ({
  narrow: column(720),
  apart: { marginTop: spacing.xs },
  top: { gap: spacing.xs, paddingBottom: spacing.xs, paddingHorizontal: spacing.gutter },
  bar: { flexDirection: 'row', paddingHorizontal: spacing.sm },
}));
