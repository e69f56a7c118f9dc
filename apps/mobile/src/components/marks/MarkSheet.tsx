// Makes a mark, or changes one: its label and its icon.
import type { Mark } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { saveMark } from '../../features/marks/markActions';
import { themedStyles } from '../../theme/useTheme';
import { Field } from '../Field';
import { IconButton } from '../IconButton';
import { RaisedButton } from '../RaisedButton';
import { Sheet } from '../Sheet';
import { useTask } from '../useTask';
import { MARK_ICONS } from './markIcons';

interface Props {
  mark?: Mark;
  onSaved?: (mark: Mark) => void;
  onClose: () => void;
}

export function MarkSheet({ mark, onSaved, onClose }: Props): ReactNode {
  const { journal } = useAccount();
  const styles = useStyles();
  const task = useTask();
  const [label, setLabel] = useState(mark?.label ?? '');
  const [icon, setIcon] = useState(mark?.icon ?? 'flag');
  const save = (): void =>
    task.run(async () => {
      const saved = await saveMark(journal, { id: mark?.id, icon, label });
      onSaved?.(saved);
      onClose();
    });
  return (
    <Sheet
      title={mark ? 'Edit mark' : 'New mark'}
      onClose={onClose}
      footer={<RaisedButton label="Save mark" busy={task.busy} onPress={save} />}
    >
      <Field
        label="Label"
        placeholder="Ask the teacher"
        value={label}
        onChangeText={setLabel}
        problem={task.problem}
        returnKeyType="done"
      />
      <View role="radiogroup" aria-label="Icon" style={styles.grid}>
        {Array.from(MARK_ICONS, ([name, Icon]) => (
          <IconButton
            key={name}
            role="radio"
            aria-checked={name === icon}
            icon={Icon}
            label={name.replaceAll('-', ' ')}
            tone={name === icon ? 'violet' : 'plain'}
            onPress={() => setIcon(name)}
            style={[styles.cell, name === icon && styles.chosen]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.6%', height: 48, borderWidth: 1, borderColor: 'transparent' },
  chosen: { backgroundColor: colours.tones.violet.wash, borderColor: colours.tones.violet.ink },
}));
