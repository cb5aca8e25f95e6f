import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { askToConfirm } from './overlays';

export const askToDiscard = (): Promise<boolean> =>
  askToConfirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    label: 'Discard changes',
    kind: 'danger',
    dismissLabel: 'Keep editing',
  });

/** Asks before any way of leaving the screen loses changes. Returns a function that leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): (navigate: () => void) => void {
  const [isLeaving, setLeaving] = useState(false);
  const stopGuarding = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    if (!(await askToDiscard())) return;
    setLeaving(true);
    repeat();
  });
  return (navigate) => {
    setLeaving(true);
    stopGuarding();
    navigate();
  };
}
