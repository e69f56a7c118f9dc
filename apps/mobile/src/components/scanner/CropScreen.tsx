// The crop editor's screen, once its photo and first recipe are known.
import {
  WHOLE_PHOTO,
  framingOfOutline,
  isLevelled,
  outlineOf,
  outputSize,
  turnedClockwise,
  type Framing,
} from '@mistake-journal/scanner';
import {
  filterOf,
  SCAN_FILTERS,
  type Quad,
  type Recipe,
  type ScanFilter,
} from '@mistake-journal/shared';
import Crop from 'lucide-react-native/icons/crop';
import Maximize from 'lucide-react-native/icons/maximize';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUndoable } from '../../features/undo/useUndo';
import type { ImageFiles } from '../../lib/imageFiles.types';
import { findFraming, rememberFilter, type Source } from '../../lib/scanner';
import { showProblem } from '../../lib/toast';
import { themedStyles, useIsTablet } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { IconButtons } from '../IconButton';
import { fill, Row } from '../layout';
import { PhotoScreen } from '../PhotoScreen';
import { RaisedButton } from '../RaisedButton';
import { Segmented } from '../Segmented';
import { Tappable } from '../Tappable';
import { Hint, Text } from '../Text';
import { UndoButton } from '../UndoButton';
import { useLayoutSize } from '../useLayoutSize';
import { useTask } from '../useTask';
import { CropStage } from './CropStage';
import { ResultPreview } from './ResultPreview';
import { useFlattening } from './useFlattening';
import { usePreview } from './usePreview';

export interface CropStart {
  files: ImageFiles;
  source: Source;
  uri: string;
  recipe: Recipe;
  /** The recipe's framing, where the scanner has just found it. */
  found?: Framing;
}

interface Props extends CropStart {
  title: string;
  onUse: (recipe: Recipe) => void | Promise<void>;
  onCancel: () => void;
}

const FILTER_NAMES: Record<ScanFilter, string> = {
  clean: 'Clean',
  colour: 'Colour',
  bw: 'B&W',
  original: 'Original',
};
const FILTERS = SCAN_FILTERS.map((value) => ({ value, label: FILTER_NAMES[value] }));

function hintFor(recipe: Recipe, isPreviewing: boolean): string {
  const { corners, region } = recipe;
  if (isPreviewing) return 'This is how it will be saved.';
  if (recipe.mesh) return 'The curved page is flattened. Drag to adjust.';
  if (recipe.crop) return 'This part is kept and levelled.';
  if (corners || region) return 'Drag a corner or a side to adjust.';
  return isLevelled(recipe)
    ? 'The whole photo is kept and levelled.'
    : 'The whole photo is kept. Drag to crop.';
}

export function CropScreen({
  files,
  source,
  uri,
  title,
  onUse,
  onCancel,
  ...start
}: Props): ReactNode {
  const styles = useStyles();
  const { value: recipe, change, canUndo, undo } = useUndoable(start.recipe);
  const { rotation } = recipe;
  const filter = filterOf(recipe);
  const [found, setFound] = useState(start.found);
  const { shown, ...flattening } = useFlattening(files, source, recipe, found);
  const drawn = usePreview(files, source, shown);
  const preview = { ...drawn, isStale: drawn.isStale || flattening.isWorking };
  const [stage, onStageLayout] = useLayoutSize();
  const [wantsPreview, setWantsPreview] = useState(false);
  const isSideBySide = useIsTablet();
  const isPreviewing = wantsPreview && !isSideBySide;
  const finding = useTask();
  const saving = useTask();
  const problem = saving.problem ?? finding.problem ?? preview.problem;

  const outline = useMemo(() => outlineOf(source, shown), [source, shown]);
  const onOutline = useCallback(
    (moved: Quad, nudged?: number) =>
      change(
        ({ filter, ...last }) => ({
          ...framingOfOutline(source, moved, { ...last, corners: last.corners ?? shown.corners }),
          ...(last.mesh === null && { mesh: null }),
          filter,
        }),
        nudged,
      ),
    [change, source, shown.corners],
  );

  function reframe(framing: Framing) {
    change((last) => ({ ...framing, rotation: last.rotation, filter: last.filter }));
    setWantsPreview(false);
  }

  function chooseFilter(chosen: ScanFilter) {
    change((last) => ({ ...last, filter: chosen }));
    setWantsPreview(true);
  }

  async function use() {
    if (filter !== start.recipe.filter) rememberFilter(filter).catch(showProblem);
    await onUse(await flattening.settled());
  }

  async function find() {
    const framing = await findFraming(files, source);
    setFound(framing);
    reframe(framing);
  }

  /** A box is a part of the flat page, so it becomes an outline of its own first. */
  function switchFlattening() {
    const { mesh, ...plain } = recipe.region
      ? { ...framingOfOutline(source, outline, recipe), filter, mesh: recipe.mesh }
      : recipe;
    change(() => (mesh === null ? plain : { ...plain, mesh: null }));
  }

  const tools = [
    { icon: WandSparkles, label: 'Auto', onPress: () => finding.run(find) },
    {
      icon: Maximize,
      label: 'Whole photo',
      caption: 'Whole',
      onPress: () => reframe({ ...WHOLE_PHOTO, mesh: null }),
    },
    { icon: ScrollText, label: 'Flatten', isOn: recipe.mesh !== null, onPress: switchFlattening },
    { icon: RotateCw, label: 'Rotate', repeats: true, onPress: () => change(turnedClockwise) },
    isPreviewing && { icon: Crop, label: 'Crop', onPress: () => setWantsPreview(false) },
  ];
  const controls = (
    <View style={styles.controls}>
      {problem ? (
        <Banner tone="rose" message={problem} />
      ) : (
        <Hint centred aria-live="polite" maxFontSizeMultiplier={1.3}>
          {finding.busy ? 'Looking for the page…' : hintFor(shown, wantsPreview)}
        </Hint>
      )}
      <Row stretch>
        <IconButtons buttons={tools} style={fill} />
        {!isPreviewing && !isSideBySide && (
          <Tappable
            aria-label="Preview"
            style={[fill, styles.peek]}
            onPress={() => setWantsPreview(true)}
          >
            <ResultPreview {...preview} style={styles.thumbnail} />
            <Text look="caption" maxFontSizeMultiplier={1.3}>
              Preview
            </Text>
          </Tappable>
        )}
      </Row>
      <Segmented label="Filter" options={FILTERS} value={filter} onChange={chooseFilter} />
      <RaisedButton label="Use scan" busy={saving.busy} onPress={() => saving.run(use)} />
    </View>
  );

  return (
    <PhotoScreen
      title={title}
      leave="back"
      onLeave={onCancel}
      actions={<UndoButton icon={Undo2} disabled={!canUndo} onPress={undo} />}
      footer={controls}
    >
      <Row stretch style={fill}>
        <View
          testID="crop-pane"
          onLayout={onStageLayout}
          style={[fill, isPreviewing && styles.hidden]}
        >
          {stage && (
            <View style={styles.stage}>
              <CropStage
                {...{ uri, rotation, stage, outline }}
                photo={outputSize(source, { corners: null, rotation })}
                onChange={onOutline}
              />
            </View>
          )}
        </View>
        {(isPreviewing || isSideBySide) && (
          <ResultPreview
            {...preview}
            label={`Preview: ${FILTER_NAMES[filter]}`}
            style={[fill, styles.result]}
          />
        )}
      </Row>
    </PhotoScreen>
  );
}

const useStyles = themedStyles(({ column, spacing }) => ({
  // Out of the flow, so that the pane can shrink when the window does.
  stage: { position: 'absolute' },
  hidden: { display: 'none' },
  result: { margin: spacing.gutter },
  controls: { ...column(520), gap: spacing.sm },
  peek: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.xs },
  thumbnail: { width: 36, height: 28 },
}));
