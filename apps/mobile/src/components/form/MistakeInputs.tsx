// How hard a question was, what kind of mistake it was, and its marks.
import { DIFFICULTIES, MISTAKE_TYPE_LABELS, MISTAKE_TYPES } from '@mistake-journal/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FormValues } from '../../features/form/formDraft';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Chip } from '../Chip';
import { ChipGroup } from '../ChipGroup';
import { MarkPicker } from '../marks/MarkPicker';
import { Text } from '../Text';
import { SystemPicker } from './SystemPicker';

const TYPE_OPTIONS = MISTAKE_TYPES.map((value) => ({ value, label: MISTAKE_TYPE_LABELS[value] }));

interface Props {
  values: FormValues;
  onChange: (values: Partial<FormValues>) => void;
}

export function MistakeInputs({ values, onChange }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  const { difficulty, mistakeType } = values;
  return (
    <>
      <View style={styles.field}>
        <Text look="smallStrong" aria-hidden>
          Mistake type
        </Text>
        <SystemPicker
          label="Mistake type"
          options={TYPE_OPTIONS}
          value={mistakeType ?? ''}
          onChange={(chosen) =>
            onChange({ mistakeType: MISTAKE_TYPES.find((type) => type === chosen) })
          }
          style={styles.select}
        >
          <View style={styles.chosen}>
            <Text tone={mistakeType ? undefined : 'soft'}>
              {mistakeType ? MISTAKE_TYPE_LABELS[mistakeType] : 'None'}
            </Text>
            <ChevronDown size={20} color={colours.tones.violet.ink} />
          </View>
        </SystemPicker>
      </View>
      <ChipGroup label="Difficulty">
        {DIFFICULTIES.map((level) => (
          <Chip
            key={level}
            label={String(level)}
            role="radio"
            aria-label={`Difficulty ${level}`}
            isOn={level === difficulty}
            onPress={() => onChange({ difficulty: level === difficulty ? undefined : level })}
          />
        ))}
      </ChipGroup>
      <MarkPicker
        value={values.markIds}
        onChange={(markIds) => onChange({ markIds })}
        important={values.important}
        onImportantChange={(important) => onChange({ important })}
      />
    </>
  );
}

const useStyles = themedStyles(({ outlined, row }) => ({
  field: { gap: 6 },
  select: { ...outlined, minHeight: 48, justifyContent: 'center', paddingHorizontal: 14 },
  chosen: { ...row, justifyContent: 'space-between' },
}));
