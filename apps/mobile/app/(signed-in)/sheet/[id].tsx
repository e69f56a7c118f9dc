import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MarkSheetScreen } from '../../../src/components/sheets/MarkSheetScreen';

export default function SheetRoute(): ReactNode {
  return <MarkSheetScreen id={useLocalSearchParams<{ id: string }>().id} />;
}
