// A card on Today for each printed sheet that waits to be marked.
import { counted } from '@mistake-journal/shared';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { agoWords } from '../../features/clock/dateWords';
import { useSheets } from '../../features/sheets/useSheets';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

export function SheetCards({ now }: { now: number }): ReactNode {
  return useSheets()?.map(({ id, rows, printedAt }) => (
    <Card key={id}>
      <ListRow
        icon={ClipboardCheck}
        tone="emerald"
        label="Mark the sheet"
        detail={`${counted(rows.length, 'question')}, printed ${agoWords(printedAt, now)}`}
        onPress={() => router.push(`/sheet/${id}`)}
      />
    </Card>
  ));
}
