import { act, fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { newTrainee } from '../logbooks';
import { passSeconds, settle } from '../phone';
import { press, renderApp } from '../renderApp';

let systemTime = 0;

/** A touch as the system reports it. `after` is the time since the last one lifted. */
async function touch(name, { x = 50, y = 700, after = 1000, held = 40 } = {}) {
  const control = screen.getByRole('button', { name });
  const at = (delay) => ({ nativeEvent: { pageX: x, pageY: y, timestamp: (systemTime += delay) } });
  await fireEvent(control, 'pressIn', at(after));
  await fireEvent.press(control, at(held));
  await act(settle);
}

async function afterSets(count) {
  const store = await renderApp(newTrainee({ reps: 8 }));
  await press('Start');
  for (let set = 0; set < count; set++) {
    if (set > 0) await press('Skip rest');
    await press('Log set');
  }
  return () => store.getState().data.liveWorkout!;
}

const counter = () => Number(/\d+/.exec(screen.getByLabelText(/^Count by tapping/).props.accessibilityLabel));

test('a double tap on Undo takes back one set, however long it is held, and a later tap takes another', async () => {
  const workout = await afterSets(3);
  await touch('Undo');
  await touch('Undo', { after: 150, x: 58, held: 500 });
  expect(workout().sets).toHaveLength(2);
  await touch('Undo');
  expect(workout().sets).toHaveLength(1);
});

test('the second half of a double tap does nothing on the next screen', async () => {
  await afterSets(1);
  await press('Back');
  await touch('Resume');
  await touch('Skip rest', { after: 150 });
  expect(screen.getByRole('button', { name: 'Skip rest' })).toBeOnTheScreen();
});

test('a quick tap somewhere else counts, as does a press with no touch', async () => {
  const workout = await afterSets(3);
  await touch('Skip rest');
  await touch('Undo', { after: 30, y: 740 });
  await touch('Undo', { after: 30, y: 740 });
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }), { nativeEvent: { pageX: undefined } });
  expect(workout().sets).toHaveLength(1);
});

test('quick taps on a stepper all count', async () => {
  await afterSets(0);
  const before = counter();
  for (let tap = 0; tap < 4; tap++) await touch('Add a rep', { after: 60 });
  expect(counter()).toBe(before + 4);
});

describe('where +15 was', () => {
  beforeEach(() => {
    (View as any).prototype.getBoundingClientRect.mockReturnValue({
      left: 20,
      right: 84,
      top: 670,
      bottom: 734,
    });
  });

  test('a tap just after the rest ends changes no reps, and a later one does', async () => {
    const workout = await afterSets(1);
    await act(() => passSeconds((workout().rest!.endsAt - Date.now()) / 1000 + 0.2));
    const target = counter();
    await touch('Add a rep');
    expect(counter()).toBe(target);
    await act(() => passSeconds(1));
    await touch('Add a rep');
    expect(counter()).toBe(target + 1);
  });

  test('a tap just after Skip rest counts', async () => {
    await afterSets(1);
    await act(() => passSeconds(1));
    await touch('Skip rest', { x: 195 });
    const target = counter();
    await touch('Add a rep', { after: 100 });
    expect(counter()).toBe(target + 1);
  });
});
