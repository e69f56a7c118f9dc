// The four tabs.
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fill } from '../layout';
import { TabBarSpace } from '../Screen';
import { TAB_BAR_SPACE, TabBar, TABS } from './TabBar';

/** On the web a tab that is not shown stays in the page, where the keyboard could still reach it. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={fill} {...{ inert: !useIsFocused() }}>
      {children}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <TabBarSpace value={TAB_BAR_SPACE + useSafeAreaInsets().bottom}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </TabBarSpace>
  );
}
