// Tags as chips. A comma or the return key ends one, and a pasted list makes several.
import { addTags, parseTags } from '@mistake-journal/shared';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Details } from '../../features/form/details';
import { Chip, PillRow } from '../Chip';
import { Field } from '../Field';
import { Offers } from './Offers';

type Tags = Pick<Details, 'tags' | 'tagText'>;

interface Props extends Tags {
  known: readonly string[];
  problem?: string;
  onChange: (tags: Tags) => void;
}

export function TagField({ tags, tagText, known, problem, onChange }: Props): ReactNode {
  const [refusal, setRefusal] = useState<string>();
  const [typed = ''] = parseTags(tagText);

  function add(text: string): void {
    const added = addTags(tags, text);
    setRefusal(added.problem);
    onChange({ tags: added.tags, tagText: added.leftOver });
  }

  function type(text: string): void {
    const endsATag =
      (text.length > tagText.length || text.includes('\n')) && parseTags(`${text}…`).length > 1;
    if (endsATag) return add(text);
    setRefusal(undefined);
    onChange({ tags, tagText: text });
  }

  function remove(tag: string): void {
    setRefusal(undefined);
    onChange({ tags: tags.filter((other) => other !== tag), tagText });
  }

  return (
    <View>
      <Field
        label="Tags"
        placeholder="#algebra, #silly-slip"
        // A field of one line would turn a pasted list's line breaks into spaces.
        multiline
        numberOfLines={1}
        returnKeyType="done"
        value={tagText}
        problem={refusal ?? problem}
        onChangeText={type}
        onSubmitEditing={() => add(tagText)}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PillRow>
        {tags.map((tag) => (
          <Chip key={tag} label={`#${tag}`} removes onPress={() => remove(tag)} />
        ))}
      </PillRow>
      <Offers
        names={known
          .filter((tag) => tag.includes(typed) && !tags.includes(tag))
          .map((tag) => `#${tag}`)}
        onChoose={add}
      />
    </View>
  );
}
