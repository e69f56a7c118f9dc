// Steps through a batch's pages, with the crop editor one tap away.
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crop from 'lucide-react-native/icons/crop';
import type { ReactNode } from 'react';
import type { Picking } from '../../features/capture/usePicking';
import { IconButton } from '../IconButton';
import { fill, Row } from '../layout';
import { Text } from '../Text';

interface Props {
  picking: Picking;
  count: number;
  onCrop: () => void;
}

export function PageBar({ picking: { index, page, turnTo }, count, onCrop }: Props): ReactNode {
  const isLast = index === count - 1;
  return (
    <>
      <Row style={fill}>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          repeats
          disabled={index === 0}
          onPress={() => turnTo(index - 1)}
        />
        <Text look="smallStrong" aria-live="polite" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          Page {index + 1} of {count}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          repeats
          tone={isLast ? undefined : 'violet'}
          disabled={isLast}
          onPress={() => turnTo(index + 1)}
        />
      </Row>
      <IconButton icon={Crop} label="Crop and clean" disabled={!page} onPress={onCrop} />
    </>
  );
}
