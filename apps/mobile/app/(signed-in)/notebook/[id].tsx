import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotebookScreen } from '../../../src/components/notebooks/NotebookScreen';

export default function NotebookRoute(): ReactNode {
  return <NotebookScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
