import { router, useIsFocused, type Href } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MiniPlayer } from '../music/MiniPlayer';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PausedWhileCovered } from './PausedWhileCovered';
import { ScreenGate } from './ScreenGate';

const tabs: { name: string; href: Href; label: string; icon: IconName }[] = [
  { name: 'index', href: '/', label: 'Home', icon: 'home' },
  { name: 'plans', href: '/plans', label: 'Plans', icon: 'calendar' },
  { name: 'history', href: '/history', label: 'History', icon: 'bar-chart-2' },
  { name: 'music', href: '/music', label: 'Music', icon: 'music' },
];

/** In the router's own order, as any other makes every navigator render twice at start-up. */
const routeNames = ['index', 'music', 'plans', 'history'];

function BottomBar({ state, insets }: BottomTabBarProps): ReactElement {
  const current = state.routes[state.index]?.name;
  return (
    <View className="items-center border-t border-hairline bg-card" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-column">
        {current !== 'music' && <MiniPlayer placement="tabs" />}
        <View role="tablist" className="flex-row">
          {tabs.map(({ name, href, label, icon }) => {
            const tone = name === current ? 'strong' : 'quiet';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-label={label}
                aria-selected={name === current}
                onPress={() => router.navigate(href)}
                className="min-h-14 flex-1 items-center gap-1 pb-2 active:opacity-60"
              >
                <View
                  className={`mb-1 h-0.5 w-8 rounded-full ${name === current ? 'bg-strong' : 'bg-transparent'}`}
                />
                <Icon name={icon} tone={tone} />
                <Text variant="tab" tone={tone} maxFontSizeMultiplier={1.4}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

/** In a browser the other tabs stay drawn beneath the open one, unless they are hidden. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>
      <PausedWhileCovered>{children}</PausedWhileCovered>
    </View>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <Scene>
          <ScreenGate name={route.name}>{children}</ScreenGate>
        </Scene>
      )}
      tabBar={(props) => (
        <PausedWhileCovered>
          <BottomBar {...props} />
        </PausedWhileCovered>
      )}
    >
      {routeNames.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
