// One of a draft's photos in a small square, from the moment that it is picked.
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { DraftPhoto } from '../../features/drafts/draft';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Thumbnail } from '../images/Thumbnail';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

const SIDE = 52;

interface Props {
  photo: DraftPhoto;
  label: string;
  badge: string;
  isSelected: boolean;
  onSelect: (key: string) => void;
}

export const PhotoTile = memo(function PhotoTile(props: Props): ReactNode {
  const { photo, label, badge, isSelected, onSelect } = props;
  const { tones, accent } = useTheme().colours;
  const styles = useStyles();
  const { image, problem } = photo;
  const isWorking = photo.isBusy || (!image && !problem);
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isWorking}
      onPress={() => onSelect(photo.key)}
      style={[styles.tile, isSelected && { borderColor: tones.violet.ink }]}
    >
      {image ? <Thumbnail image={image} side={SIDE} isEditing /> : <View style={styles.blank} />}
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        {isWorking && <ActivityIndicator aria-label={`Preparing ${photo.name}`} color={accent} />}
        {problem ? <TriangleAlert size={22} color={tones.rose.ink} /> : null}
      </View>
      <View
        style={[
          styles.badge,
          { backgroundColor: tones[image?.role === 'answer' ? 'emerald' : 'violet'].face },
        ]}
      >
        <Text look="caption" allowFontScaling={false} tone="onAccent">
          {badge}
        </Text>
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles(({ centred, colours, radii }) => ({
  tile: { padding: 1, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.md + 3 },
  blank: {
    width: SIDE,
    height: SIDE,
    borderRadius: radii.md,
    backgroundColor: colours.tones.violet.wash,
  },
  centred,
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: radii.round,
  },
}));
