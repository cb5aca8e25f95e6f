import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '@/store/types';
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
  const store = useStore<RootState>();
  const [replacementsAtStart] = useState(store.getState().app.replacements);
  const stopGuarding = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    // After a restore or a reset, the data that was being changed is gone.
    const isObsolete = store.getState().app.replacements > replacementsAtStart;
    if (!isObsolete && !(await askToDiscard())) return;
    setLeaving(true);
    repeat();
  });
  return (navigate) => {
    setLeaving(true);
    stopGuarding();
    navigate();
  };
}
