import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QuickPassScreen } from '../../src/components/capture/QuickPassScreen';

export default function QuickPassRoute(): ReactNode {
  return <QuickPassScreen ids={useLocalSearchParams<{ ids?: string }>().ids} />;
}
