import { nanoid } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useState } from 'react';
import { customPlanDeleted, customPlanSaved } from '@/store/customPlans/rules';
import { selectOwnPlans } from '@/store/customPlans/selectors';
import { selectLatestMax, selectActivePlan } from '@/store/selectors';
import {
  daysOf,
  draftOf,
  firstFaultyDay,
  isNameTaken,
  nameForCopy,
  parseName,
  planFrom,
  starterDraft,
  type PlanDraft,
} from '@/training/planDraft';
import { dayTitle } from '@/training/wording';
import type { Plan } from '@/types/plan';
import { leaveScreen } from './navigation';
import { askToConfirm, showToast } from './overlays';
import { useDiscardGuard } from './useDiscardGuard';
import { useAppDispatch, useAppSelector } from './useStore';

interface PlanFormState {
  draft: PlanDraft;
  setDraft: (draft: PlanDraft) => void;
  /** The week on show. */
  week: number;
  setWeek: (week: number) => void;
  isActive: boolean;
  nameError: string | undefined;
  /** Where to look after a refused save, since the field may be out of sight. */
  problem: string | null;
  save: () => void;
  duplicate: () => void;
  remove: (plan: Plan) => Promise<void>;
}

const contentOf = (draft: PlanDraft): string =>
  JSON.stringify([draft.name, draft.weeks, draft.daysPerWeek, daysOf(draft)]);

function problemIn(draft: PlanDraft, otherNames: string[]): string | null {
  if (parseName(draft.name, otherNames).error) return 'Not saved. Check the plan name, at the top.';
  const day = firstFaultyDay(draft);
  if (day) return `Not saved. Check ${dayTitle(day)}.`;
  return planFrom(draft, 'draft') ? null : 'Not saved. Check the weeks and days, at the top.';
}

export function usePlanForm(stored: Plan | undefined): PlanFormState {
  const dispatch = useAppDispatch();
  const max = useAppSelector(selectLatestMax);
  const plans = useAppSelector(selectOwnPlans);
  const [id] = useState(() => stored?.id ?? nanoid());
  const otherNames = plans.filter((own) => own.id !== id).map((own) => own.name);
  const isActive = useAppSelector(selectActivePlan)?.plan.id === id;
  const [opened] = useState(() => (stored ? draftOf(stored) : starterDraft(max)));
  const [draft, setDraft] = useState(opened);
  const [chosenWeek, setWeek] = useState(1);
  const [wasRefused, setRefused] = useState(false);
  const leave = useDiscardGuard(contentOf(draft) !== contentOf(opened));

  /** Null if the draft is refused, and the editor then shows the week with the first fault. */
  function checked(planId: string, takenNames: string[]): Plan | null {
    const plan = parseName(draft.name, takenNames).error ? null : planFrom(draft, planId);
    setRefused(!plan);
    setWeek(firstFaultyDay(draft)?.week ?? chosenWeek);
    return plan;
  }

  function save(): void {
    const plan = checked(id, otherNames);
    if (!plan) return;
    dispatch(customPlanSaved(plan));
    leave(stored ? leaveScreen : () => router.replace(`/plan/${id}`));
  }

  /** The copy takes any unsaved changes, and the original stays as it was saved. */
  function duplicate(): void {
    const plan = checked(nanoid(), []);
    if (!plan) return;
    const taken = plans.map((own) => own.name);
    const name = isNameTaken(plan.name, taken) ? nameForCopy(plan.name, taken) : plan.name;
    dispatch(customPlanSaved({ ...plan, name }));
    showToast({ message: `Saved a copy as “${name}”.` });
    leave(() => router.dismissTo('/plans'));
  }

  async function remove({ name }: Plan): Promise<void> {
    const message = `${isActive ? 'It is your active plan, so you will need to pick another. ' : ''}Its workouts stay in your history.`;
    if (!(await askToConfirm({ title: `Delete “${name}”?`, message, label: 'Delete', kind: 'danger' })))
      return;
    dispatch(customPlanDeleted(id));
    leave(() => router.dismissTo('/plans'));
  }

  return {
    draft,
    setDraft,
    week: Math.min(chosenWeek, draft.size.weeks),
    setWeek,
    isActive,
    nameError: wasRefused || draft.name.trim() !== '' ? parseName(draft.name, otherNames).error : undefined,
    problem: wasRefused ? problemIn(draft, otherNames) : null,
    save,
    duplicate,
    remove,
  };
}
