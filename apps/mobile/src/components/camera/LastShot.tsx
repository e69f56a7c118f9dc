// The shot just taken, with the outline of the page that was found in it. A tap enlarges it.
import { Image } from 'expo-image';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useAccount } from '../../features/account/useAccount';
import type { DraftPhoto } from '../../features/drafts/draft';
import { logged } from '../../lib/log';
import { SHOT_FAULT_NOTICES, shotFaultOf, type StoredPhoto } from '../../lib/scanner';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { fitInside } from '../images/fitInside';
import { Tappable } from '../Tappable';
import { TextButton } from '../TextButton';
import { useOutcome } from '../useOutcome';

const SIDES = { small: 116, large: 300 };
const UPRIGHT = { width: 3, height: 4 };

function useSourceUri(path?: string): string | null {
  const { journal } = useAccount();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    if (!path) return;
    void journal.files
      .uri('sources', path)
      .catch(logged('A shot could not be shown'))
      .then((found) => setUri(found ?? null));
  }, [journal, path]);
  return uri;
}

function ShotFault({ path, name }: StoredPhoto): ReactNode {
  const { journal } = useAccount();
  const { value: fault } = useOutcome(() => shotFaultOf(journal.files, { path, name }));
  return fault && <Banner icon={ScanEye} message={SHOT_FAULT_NOTICES[fault]} />;
}

export function LastShot({
  photo,
  onRetake,
}: {
  photo: DraftPhoto;
  onRetake: () => void;
}): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const [isLarge, setLarge] = useState(false);
  const { image, sourceSize = UPRIGHT } = photo;
  const uri = useSourceUri(image?.source ?? photo.stored);
  const side = isLarge ? SIDES.large : SIDES.small;
  const size = fitInside(sourceSize, { width: side, height: side });
  const corners = image?.recipe?.corners;
  return (
    <View style={styles.line}>
      <Tappable
        aria-label={corners ? 'Last shot, with its page found' : 'Last shot'}
        aria-expanded={isLarge}
        aria-busy={!image}
        onPress={() => setLarge(!isLarge)}
        style={styles.frame}
      >
        <View style={[styles.picture, size]}>
          {uri ? (
            <Image
              source={{ uri }}
              alt=""
              accessibilityLabel=""
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          ) : null}
          {corners && (
            <Svg {...size}>
              <Polygon
                points={corners.map(([x, y]) => `${x * size.width},${y * size.height}`).join(' ')}
                fill={colours.accent}
                fillOpacity={0.18}
                stroke={colours.accent}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
            </Svg>
          )}
          {!image && !photo.problem && <ActivityIndicator aria-hidden color={colours.accent} />}
        </View>
      </Tappable>
      <View style={styles.beside}>
        {image?.source && !photo.pdf ? <ShotFault path={image.source} name={photo.name} /> : null}
        <TextButton
          label="Retake"
          icon={RotateCcw}
          tone="plain"
          onPress={onRetake}
          style={styles.retake}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ centred, colours, radii, spacing }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  frame: {
    borderWidth: 2,
    borderColor: colours.paper,
    borderRadius: radii.sm,
    backgroundColor: colours.surface,
    overflow: 'hidden',
  },
  picture: centred,
  beside: { flex: 1, minWidth: 160, maxWidth: 320, gap: spacing.sm },
  retake: {
    alignSelf: 'flex-end',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.round,
    backgroundColor: colours.surface,
  },
}));
