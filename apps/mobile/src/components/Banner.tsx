// Something that the learner should know, with the ways forward as its children.
import type { Tone } from '@mistake-journal/shared';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { PillRow } from './Chip';
import { fill, Row } from './layout';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  children?: ReactNode;
}

export function Banner({ message, tone = 'amber', icon: Icon = Info, children }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <Card tone={tone} style={styles.banner}>
      <Row gap="sm" stretch>
        <Icon size={20} color={colours.tones[tone].ink} />
        <Text role="alert" aria-live="polite" look="smallStrong" tone={tone} style={fill}>
          {message}
        </Text>
      </Row>
      {children ? <PillRow style={styles.actions}>{children}</PillRow> : null}
    </Card>
  );
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  banner: { gap: 0, padding: spacing.md, borderRadius: radii.md },
  actions: { justifyContent: 'flex-end', marginBottom: -spacing.sm },
}));
