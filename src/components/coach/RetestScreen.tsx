import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { selectDoubt } from '@/store/coach/selectors';
import { selectGoalReachedBy } from '@/store/levels/selectors';
import { selectProfile } from '@/store/selectors';
import { RetestForm, type SavedTest } from './RetestForm';
import { RetestOutcome } from './RetestOutcome';

export function RetestScreen(): ReactElement {
  const profile = useAppSelector(selectProfile);
  const isGoalReached = useAppSelector(selectGoalReachedBy) !== null;
  const isInDoubt = useAppSelector(selectDoubt) !== null;
  const [saved, setSaved] = useState<SavedTest | null>(null);
  if (!profile) return <Redirect href="/onboarding" />;
  if (saved && isGoalReached && !isInDoubt) return <Redirect href="/goal" />;
  return saved ? <RetestOutcome {...saved} /> : <RetestForm onSaved={setSaved} />;
}
