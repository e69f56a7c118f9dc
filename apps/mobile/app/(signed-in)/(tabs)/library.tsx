import type { ReactNode } from 'react';
import { Screen } from '../../../src/components/Screen';

export default function Library(): ReactNode {
  return <Screen title="Library" />;
}
