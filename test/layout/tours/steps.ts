import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { settle } from '../../phone';
import { press } from '../../renderApp';

/** `look` waits for a text that shows the screen is up, and then lays the screen out. */
export type Tours = Record<string, (look: (sign: string | RegExp) => Promise<void>) => Promise<void>>;

export async function goTo(path: string) {
  await act(async () => router.push(path as any));
  await act(settle);
}

export const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const choose = async (role: 'tab' | 'radio' | 'switch' | 'checkbox', name: string | RegExp) => {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await act(settle);
};

export async function logSets(count: number) {
  for (let set = 0; set < count; set++) {
    await press('Log set');
    await press('Skip rest');
  }
}

export async function logMaxEffort(reps: number) {
  await type('Reps done', String(reps));
  await press('Log set');
}

/** From Home to Summary. */
export async function doWorkout(maxEffort: number) {
  await press('Start');
  await logSets(4);
  await logMaxEffort(maxEffort);
}
