// A question under the number that it has on the paper.
import { imagesOf, questionTitle, type Question, type Tone } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Card } from '../Card';
import { Thumbnail } from '../images/Thumbnail';
import { fill } from '../layout';
import { Tappable, type TappableProps } from '../Tappable';
import { Text } from '../Text';

interface Props extends TappableProps {
  number: number;
  /** Undefined once it has been deleted. */
  question?: Question;
  status: string;
  tone: Tone;
  /** A control of its own. */
  end?: ReactNode;
}

export function NumberedRow({ number, question, status, tone, end, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const { wash, ink } = useTheme().colours.tones[tone];
  const [image] = question ? imagesOf(question, 'question') : [];
  return (
    <Card style={[styles.card, tone === 'rose' && { borderColor: ink }]}>
      <Tappable style={styles.main} disabled={!question} {...rest}>
        <View style={[styles.number, { backgroundColor: wash }]}>
          <Text look="label" tone={tone} maxFontSizeMultiplier={1.2}>
            {number}
          </Text>
        </View>
        <View style={fill}>
          <Text look="smallStrong" numberOfLines={2}>
            {question ? questionTitle(question) : 'This question has been deleted'}
          </Text>
          {question && (
            <Text look="small" tone={tone}>
              {status}
            </Text>
          )}
        </View>
        {image && <Thumbnail image={image} side={44} />}
      </Tappable>
      {question && end}
    </Card>
  );
}

const useStyles = themedStyles(({ disc, radii, row, spacing, touchTarget }) => ({
  card: { ...row, gap: 0, padding: 0, paddingRight: spacing.xs },
  main: { ...row, flex: 1, gap: spacing.md, padding: spacing.sm, borderRadius: radii.lg },
  number: disc(touchTarget),
}));
