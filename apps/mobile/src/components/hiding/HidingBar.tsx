// Under a saved question's images, before the answer: the original in one tap, and corrections.
import { imagesOf, pathBeforeAnswer, type Question } from '@mistake-journal/shared';
import type { Hiding, ImageInfo, QuestionImage } from '@mistake-journal/shared';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PenOff from 'lucide-react-native/icons/pen-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../features/account/useAccount';
import { saveHiding } from '../../features/hiding/switchHiding';
import { measure } from '../../features/images/measure';
import { PillRow } from '../Chip';
import { WhichImage } from '../images/WhichImage';
import { TextButton } from '../TextButton';
import { WritingEditor } from './WritingEditor';

interface Props {
  question: Question;
  isOriginal: boolean;
  onOriginal: (isOriginal: boolean) => void;
}

const betraysAnOption = ({ hiding, hidden }: QuestionImage): boolean =>
  Boolean(hidden?.optionMarks) && hiding?.redrawsOptions === undefined;

export function HidingBar({ question, isOriginal, onOriginal }: Props): ReactNode {
  const { journal, images: stock } = useAccount();
  const [isCorrecting, setCorrecting] = useState(false);
  const images = imagesOf(question, 'question');
  const hiding = images.filter((image) => pathBeforeAnswer(image) !== image.path);
  const betraying = hiding.filter(betraysAnOption);
  if (images.length === 0) return null;

  async function save(image: ImageInfo, chosen: Hiding): Promise<void> {
    await saveHiding(journal, question.id, image, chosen);
    onOriginal(false);
  }

  async function redrawOptions(): Promise<void> {
    for (const image of betraying) {
      const corrections = image.hiding?.corrections ?? [];
      await save(await measure(stock.files, image), {
        ...image.hiding,
        corrections,
        redrawsOptions: true,
      });
    }
  }

  const close = (): void => setCorrecting(false);
  return (
    <PillRow style={styles.bar}>
      {hiding.length > 0 && (
        <TextButton
          label={isOriginal ? 'Hide it again' : 'Show the original'}
          icon={isOriginal ? EyeOff : Eye}
          onPress={() => onOriginal(!isOriginal)}
        />
      )}
      <TextButton
        label={hiding.length > 0 ? 'Fix hiding' : 'Hide handwriting'}
        icon={PenOff}
        tone="plain"
        onPress={() => setCorrecting(true)}
      />
      {betraying.length > 0 && (
        <TextButton
          label="Redraw the option marks alike"
          icon={ListChecks}
          tone="plain"
          onPress={redrawOptions}
        />
      )}
      {isCorrecting && (
        <WhichImage title="Which image?" images={images} onClose={close}>
          {(image) => (
            <WritingEditor
              image={image}
              scope={images.length > 1 ? 'On every image of this question' : undefined}
              onSave={save}
              onClose={close}
            />
          )}
        </WhichImage>
      )}
    </PillRow>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: 'center' } });
