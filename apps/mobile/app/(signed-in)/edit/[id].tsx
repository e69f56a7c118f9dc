import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditScreen } from '../../../src/components/form/FormScreens';

export default function EditRoute(): ReactNode {
  const { id, answer } = useLocalSearchParams<{ id: string; answer?: string }>();
  return <EditScreen id={id} isRevealed={answer === 'shown'} />;
}
