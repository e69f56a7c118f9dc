// Turns its children a quarter, so that the phone can be held on its side even with rotation locked.
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../useLayoutSize';

export const IsSideways = createContext(false);

export function Sideways({ isOn, children }: { isOn: boolean; children: ReactNode }): ReactNode {
  const [room, onLayout] = useLayoutSize();
  const turned = room && {
    position: 'absolute' as const,
    width: room.height,
    height: room.width,
    left: (room.width - room.height) / 2,
    top: (room.height - room.width) / 2,
    transform: [{ rotate: '90deg' }],
  };
  return (
    <View onLayout={onLayout} style={styles.room}>
      {(turned || !isOn) && (
        <View testID={isOn ? 'sideways' : 'upright'} style={isOn ? turned : styles.room}>
          <IsSideways value={isOn}>{children}</IsSideways>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
