import { useSyncExternalStore } from 'react';
import { createObservable } from '@/lib/observable';

// Questions and toasts can be raised from any handler. One host draws each.

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  kind?: 'primary' | 'secondary' | 'danger';
}

interface Question<Value extends string = string> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  /** The label of the button that chooses nothing. */
  dismissLabel?: string;
}

export interface Toast {
  message: string;
  action?: { label: string; run: () => void };
}

interface Overlays {
  question: (Question & { answer: (value: string | null) => void }) | null;
  toast: Toast | null;
}

const overlays = createObservable<Overlays>({ question: null, toast: null });

const update = (change: Partial<Overlays>): void => overlays.set({ ...overlays.get(), ...change });

export const useOverlay = <Name extends keyof Overlays>(name: Name): Overlays[Name] =>
  useSyncExternalStore(overlays.subscribe, () => overlays.get()[name]);

/** Resolves to the chosen value, or to null if the dialog is dismissed or another replaces it. */
export function ask<Value extends string>(question: Question<Value>): Promise<Value | null> {
  overlays.get().question?.answer(null);
  return new Promise((resolve) => {
    const answer = (value: string | null): void => {
      update({ question: null });
      resolve(value as Value | null);
    };
    update({ question: { ...question, answer } });
  });
}

export async function askToConfirm({
  label,
  kind,
  ...question
}: Omit<Question, 'choices'> & Omit<Choice, 'value'>): Promise<boolean> {
  return (await ask({ ...question, choices: [{ value: 'yes', label, kind }] })) !== null;
}

export const showToast = (toast: Toast | null): void => update({ toast });
