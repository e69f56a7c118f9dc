import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QuestionDetailScreen } from '../../../src/components/detail/QuestionDetailScreen';

export default function QuestionRoute(): ReactNode {
  return <QuestionDetailScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
