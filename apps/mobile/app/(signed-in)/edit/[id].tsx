import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditScreen } from '../../../src/components/form/FormScreens';

export default function EditRoute(): ReactNode {
  return <EditScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
