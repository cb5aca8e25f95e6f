import { AppState } from 'react-native';

export { askBeforeClosing } from './askBeforeClosing';
export { claimStorage, holdsStorage, retakeStorage } from './claimStorage';

/** iOS's brief "inactive" state, as under a system prompt, still counts as visible. */
export const isVisible = (): boolean => AppState.currentState !== 'background';

export function onVisibilityChange(listener: (visible: boolean) => void): void {
  AppState.addEventListener('change', (state) => {
    if (state !== 'inactive') listener(state === 'active');
  });
}
