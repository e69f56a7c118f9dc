import type { ReactNode } from 'react';
import { Screen } from '../../../src/components/Screen';

export default function Notebooks(): ReactNode {
  return <Screen title="Notebooks" />;
}
