// A written reflection: its mistake type, and each part that has words, working or a photo.
import { MISTAKE_TYPE_LABELS, type Reflection } from '@mistake-journal/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasMethod, PART_LABELS, PARTS } from '../../features/reflection/reflection';
import { Badge, PillRow } from '../Chip';
import { fill, Row } from '../layout';
import { Text } from '../Text';
import { MethodPictures } from './MethodPictures';
import { PartNumber } from './PartNumber';

export function ReflectionTexts({ reflection }: { reflection: Reflection }): ReactNode {
  return PARTS.map((part) => {
    const text = reflection[part];
    const type = part === 'whyMissed' && reflection.mistakeType;
    const isMethod = part === 'correctMethod' && hasMethod(reflection);
    if (!text && !type && !isMethod) return null;
    return (
      <Row key={part} gap="sm" stretch>
        <PartNumber part={part} />
        <View style={fill}>
          <Text look="caption" tone="soft">
            {PART_LABELS[part]}
          </Text>
          {text ? <Text selectable>{text}</Text> : null}
          {isMethod && <MethodPictures reflection={reflection} />}
          {type && (
            <PillRow>
              <Badge label={MISTAKE_TYPE_LABELS[type]} tone="rose" />
            </PillRow>
          )}
        </View>
      </Row>
    );
  });
}
