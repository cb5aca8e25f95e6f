import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { pausableStore } from '@/store/pausableStore';

/** Tabs stay mounted beneath Workout and each other. Out of sight, they need not follow each set and second. */
export function PausedWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const [view] = useState(() => pausableStore(store));
  const isFocused = useIsFocused();
  useLayoutEffect(() => view.setPaused(!isFocused), [view, isFocused]);
  return <Provider store={view}>{children}</Provider>;
}
