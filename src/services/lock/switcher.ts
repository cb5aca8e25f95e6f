import { requireOptionalNativeModule } from 'expo';
import { AppState } from 'react-native';

/** iOS makes the app inactive as the switcher opens, before it counts as hidden. */
export function onActiveChange(listener: (isActive: boolean) => void): void {
  AppState.addEventListener('change', (state) => listener(state === 'active'));
}

/** Android takes its picture before JavaScript can draw a cover, so modules/recents-cover forbids it. */
export function hideFromRecents(isHidden: boolean): void {
  requireOptionalNativeModule<{ setHidden(isHidden: boolean): void }>('RecentsCover')?.setHidden(isHidden);
}
