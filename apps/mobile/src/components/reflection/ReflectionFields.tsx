// The three-part reflection as a form: why, concept and method, each optional.
import { MISTAKE_TYPE_LABELS, MISTAKE_TYPES, type Reflection } from '@mistake-journal/shared';
import { Fragment, useRef, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';
import { PART_LABELS, PARTS, problemWith, type Part } from '../../features/reflection/reflection';
import { themedStyles } from '../../theme/useTheme';
import { Chip, PillRow } from '../Chip';
import { Field } from '../Field';
import { Text } from '../Text';
import { ConceptSuggestions } from './ConceptSuggestions';
import { keepsFocus } from '../keepsFocus';
import { PartNumber } from './PartNumber';

const PLACEHOLDERS: Record<Part, string> = {
  whyMissed: 'What went wrong?',
  concept: 'The rule, fact or idea',
  correctMethod: 'The steps, in your own words',
};

interface Props {
  value: Reflection;
  onChange: (reflection: Reflection) => void;
  /** This subject's concepts are suggested first. */
  subject?: string;
  /** Shown under the concept. */
  conceptNote?: ReactNode;
  /** Shown under the correct method. */
  methodNote?: ReactNode;
  /** Given the view of the part that is being typed in, or null once none is. */
  onTyping?: (part: View | null) => void;
}

export function ReflectionFields(props: Props): ReactNode {
  const { value, onChange, subject, conceptNote, methodNote, onTyping } = props;
  const styles = useStyles();
  const inputs = useRef<(TextInput | null)[]>([]);
  const views = useRef<(View | null)[]>([]);

  const shortcuts: Partial<Record<Part, ReactNode>> = {
    whyMissed: (
      <PillRow role="group" aria-label="Mistake type" {...keepsFocus}>
        {MISTAKE_TYPES.map((type) => (
          <Chip
            key={type}
            label={MISTAKE_TYPE_LABELS[type]}
            isOn={value.mistakeType === type}
            onPress={() =>
              onChange({ ...value, mistakeType: value.mistakeType === type ? undefined : type })
            }
          />
        ))}
      </PillRow>
    ),
    concept: (
      <ConceptSuggestions
        typed={value.concept}
        subject={subject}
        onPick={(concept) => onChange({ ...value, concept })}
      />
    ),
  };

  return PARTS.map((part, index) => {
    const isLast = index === PARTS.length - 1;
    return (
      <Fragment key={part}>
        <View ref={(view) => void (views.current[index] = view)} collapsable={false}>
          <View aria-hidden style={styles.label}>
            <PartNumber part={part} />
            <Text look="smallStrong">{PART_LABELS[part]}</Text>
          </View>
          <Field
            ref={(input) => void (inputs.current[index] = input)}
            label={PART_LABELS[part]}
            hideLabel
            multiline
            maths
            placeholder={PLACEHOLDERS[part]}
            value={value[part]}
            problem={problemWith(part, value[part])}
            onChangeText={(text) => onChange({ ...value, [part]: text })}
            onFocus={() => onTyping?.(views.current[index])}
            onBlur={() => onTyping?.(null)}
            style={isLast && styles.roomy}
            // The method keeps Return for its steps. Phones read submitBehavior; the web, blurOnSubmit.
            {...(!isLast && {
              enterKeyHint: 'next',
              submitBehavior: 'submit',
              blurOnSubmit: true,
              onSubmitEditing: () => inputs.current[index + 1]?.focus(),
            })}
          />
          {shortcuts[part]}
          {part === 'concept' && conceptNote}
        </View>
        {isLast && methodNote}
      </Fragment>
    );
  });
}

const useStyles = themedStyles(({ row, spacing }) => ({
  label: { ...row, gap: spacing.sm, marginBottom: 6 },
  roomy: { minHeight: 72 },
}));
