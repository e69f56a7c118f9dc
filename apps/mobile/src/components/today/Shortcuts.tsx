// Today's ways to Progress and to a new exam.
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, useState, type ReactNode } from 'react';
import { themedStyles } from '../../theme/useTheme';
import { Card } from '../Card';
import { ExamSheet } from '../exams/ExamSheet';
import { Row } from '../layout';
import { TextButton } from '../TextButton';

function Shortcut(props: { label: string; icon: LucideIcon; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <TextButton {...props} style={styles.button} />
    </Card>
  );
}

export const Shortcuts = memo(function Shortcuts(): ReactNode {
  const [isAdding, setAdding] = useState(false);
  return (
    <Row gap="md" stretch>
      <Shortcut label="Progress" icon={ChartColumn} onPress={() => router.push('/progress')} />
      <Shortcut label="Add an exam" icon={CalendarPlus} onPress={() => setAdding(true)} />
      {isAdding && <ExamSheet onClose={() => setAdding(false)} />}
    </Row>
  );
});

const useStyles = themedStyles(({ radii }) => ({
  card: { flex: 1, padding: 0, borderRadius: radii.md },
  button: { flexGrow: 1, minHeight: 48 },
}));
