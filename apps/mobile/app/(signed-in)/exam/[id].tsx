import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExamScreen } from '../../../src/components/exams/ExamScreen';

export default function ExamRoute(): ReactNode {
  return <ExamScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
