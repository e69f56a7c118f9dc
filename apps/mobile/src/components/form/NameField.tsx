// A subject, chapter or exam range: typed, or chosen from those in use.
import { knownSpelling } from '@mistake-journal/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { completionsOf } from '../../features/form/details';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Field, ProblemLine } from '../Field';
import { Offers } from './Offers';
import { SystemPicker } from './SystemPicker';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  known: readonly string[];
  problem?: string;
  onChange: (value: string) => void;
}

export function NameField({ known, problem, onChange, ...field }: Props): ReactNode {
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <View>
        <Field {...field} onChangeText={onChange} returnKeyType="done" style={styles.input} />
        {known.length > 0 && (
          <SystemPicker
            label={`Earlier ${field.label.toLowerCase()}s`}
            options={known.map((name) => ({ value: name, label: name }))}
            value={knownSpelling(field.value, known)}
            onChange={onChange}
            style={styles.opener}
          >
            <ChevronDown size={20} color={colours.tones.violet.ink} />
          </SystemPicker>
        )}
      </View>
      <ProblemLine problem={problem} />
      <Offers names={completionsOf(field.value, known)} onChoose={onChange} />
    </View>
  );
}

const OPENER_SIDE = 48;

const useStyles = themedStyles(({ tile }) => ({
  input: { paddingRight: OPENER_SIDE },
  opener: {
    ...tile(OPENER_SIDE),
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderWidth: 1,
    borderColor: 'transparent',
  },
}));
