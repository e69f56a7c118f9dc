// A line that leads somewhere: an icon, its words, and a value or an arrow at the end.
import type { Tone } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Row } from './layout';
import { RowWords } from './RowWords';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Look {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  value?: string;
}

function Face({ label, detail, icon: Icon, tone = 'violet', value }: Look): ReactNode {
  const { wash, ink } = useTheme().colours.tones[tone];
  const styles = useStyles();
  return (
    <>
      {Icon && (
        <View style={[styles.tile, { backgroundColor: wash }]}>
          <Icon size={22} color={ink} />
        </View>
      )}
      <RowWords label={label} detail={detail} />
      {value ? (
        <Text look="strong" tone="violet">
          {value}
        </Text>
      ) : null}
    </>
  );
}

interface Props extends Look, Partial<Pick<TappableProps, 'onPress' | 'disabled'>> {
  /** A control of its own, in place of the arrow. */
  end?: ReactNode;
}

export function ListRow({ onPress, disabled, end, ...look }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="xs">
      {onPress ? (
        <Tappable onPress={onPress} disabled={disabled} style={styles.main}>
          <Face {...look} />
          {!end && <ChevronRight size={20} color={colours.textSoft} />}
        </Tappable>
      ) : (
        <View style={styles.main}>
          <Face {...look} />
        </View>
      )}
      {end}
    </Row>
  );
}

const useStyles = themedStyles(({ radii, row, spacing, tile, touchTarget }) => ({
  main: { ...row, flex: 1, minHeight: touchTarget, gap: spacing.md, borderRadius: radii.sm },
  tile: tile(touchTarget),
}));
