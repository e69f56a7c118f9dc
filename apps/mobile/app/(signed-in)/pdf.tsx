import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PdfScreen } from '../../src/components/pdf/PdfScreen';

export default function PdfRoute(): ReactNode {
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  return <PdfScreen ids={String(ids).split(',')} />;
}
