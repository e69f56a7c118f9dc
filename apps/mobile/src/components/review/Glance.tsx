// A look back at the question from the middle of typing, without losing the field or the keyboard.
import { imagesOf, questionTitle, type Question } from '@mistake-journal/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { CoveredImage } from '../images/CoveredImage';
import { Thumbnail } from '../images/Thumbnail';
import { fill } from '../layout';
import { AnswerCard, hasAnswer } from '../question/AnswerCard';
import { keepsFocus } from '../keepsFocus';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface StripProps {
  question: Question;
  isOpen: boolean;
  onPress: () => void;
}

/** Takes the status row's place, and its height, while a part is being typed. */
export function GlanceStrip({ question, isOpen, onPress }: StripProps): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const [image] = imagesOf(question, 'question');
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  return (
    <View {...keepsFocus}>
      <Tappable
        aria-label={`${questionTitle(question)}, Glance`}
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.strip}
      >
        {image && <Thumbnail image={image} side={36} />}
        <Text look="small" numberOfLines={1} maxFontSizeMultiplier={1.4} style={fill}>
          {questionTitle(question)}
        </Text>
        <Text look="smallStrong" tone="violet" maxFontSizeMultiplier={1.4}>
          Glance
        </Text>
        <Chevron size={18} color={colours.tones.violet.ink} />
      </Tappable>
    </View>
  );
}

export function GlancePanel({ question }: { question: Question }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.panel]} {...keepsFocus}>
      <ScrollView
        role="region"
        aria-label="The question"
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {question.text ? <Text>{question.text}</Text> : null}
        {imagesOf(question, 'question').map((image, index) => (
          <CoveredImage
            key={image.path}
            image={image}
            isCovered={false}
            label={`Question image ${index + 1}`}
          />
        ))}
        {hasAnswer(question) && <AnswerCard question={question} />}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ outlined, radii, row, spacing, touchTarget }) => ({
  strip: { ...row, minHeight: touchTarget, gap: 6, borderRadius: radii.md },
  panel: { ...outlined, marginTop: spacing.xs, marginHorizontal: spacing.sm, overflow: 'hidden' },
  content: { gap: spacing.sm, padding: spacing.md },
}));
