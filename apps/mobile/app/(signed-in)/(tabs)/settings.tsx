import type { ReactNode } from 'react';
import { Screen } from '../../../src/components/Screen';

export default function Settings(): ReactNode {
  return <Screen title="Settings" />;
}
