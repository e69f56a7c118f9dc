// The scrolling content of a screen or a sheet. Android and browsers keep the field that has the
// focus in sight as the keyboard shrinks it; on iOS this does.
import { createContext, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type View } from 'react-native';
import { useSight, type Sight } from './useSight';

/** A field hands over its view while it has the focus. */
export const FieldSight = createContext<Sight | undefined>(undefined);

export function FormScroll(props: ScrollViewProps): ReactNode {
  const { sight, content, scrolling } = useSight('bottom');
  if (Platform.OS !== 'ios') return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
  return (
    <FieldSight value={sight}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        innerViewRef={content as RefObject<View>}
        {...scrolling}
        {...props}
      />
    </FieldSight>
  );
}
