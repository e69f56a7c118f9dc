// Steps through a batch's pages, with the crop editor one tap away.
import Crop from 'lucide-react-native/icons/crop';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Picking } from '../../features/capture/usePicking';
import { IconButton } from '../IconButton';
import { fill, Row } from '../layout';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

const NARROW_SCREEN = 380;

interface Props {
  picking: Picking;
  count: number;
  onCrop: () => void;
}

export function PageBar({ picking: { index, page, turnTo }, count, onCrop }: Props): ReactNode {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN;
  const on = { label: 'Next page', tone: index === count - 1 ? undefined : 'violet' } as const;
  return (
    <>
      <Row style={fill}>
        <Stepper
          back={{ label: 'Previous page' }}
          on={on}
          index={index}
          count={count}
          onStep={turnTo}
        >
          <Text look="smallStrong" aria-live="polite" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {isNarrow ? '' : 'Page '}
            {index + 1} of {count}
          </Text>
        </Stepper>
      </Row>
      <IconButton icon={Crop} label="Crop and clean" disabled={!page} onPress={onCrop} />
    </>
  );
}
