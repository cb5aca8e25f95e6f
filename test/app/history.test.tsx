/** @jest-environment ./test/canvasKitEnvironment.js */
import { Platform } from 'react-native';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { replaceData } from '@/store/app/storage';
import { emptyData } from '@/db/layout';
import { DAY_MS } from '@/lib/calendar';
import { editSession } from '@/training/progression';
import { pick, picker } from '../fakes/@react-native-community+datetimepicker';
import { apply, longHistory, newTrainee, NOW, trained } from '../logbooks';
import { settle, startApp } from '../phone';
import { press, renderApp } from '../renderApp';

const withWorkout = (data, at, reps) =>
  apply(trained(data, { at }), editSession, { id: `workout-${at}`, reps });
const repsChart = () => screen.findByLabelText(/^Reps chart/);
const ENTRY = /, Week \d · Day \d, /;

/** The bounds of the darkest bar, which is the latest workout's, on a canvas 120 high. */
async function latestBar() {
  const chart = await repsChart();
  const [canvas] = chart.queryAll(({ props }) => props.onLayout);
  await fireEvent(canvas, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 280, height: 120 } } });
  const [bar] = chart.queryAll(({ props }) => props.path && props.color === '#26241f');
  return bar.props.path.computeTightBounds();
}

test('acceptance 4: a workout of 40 reps at 70 kg has a bar of 40 and 40.0 kcal', async () => {
  const earlier = withWorkout(newTrainee(), NOW - 2 * DAY_MS, [10, 10, 10, 10, 10]);
  await renderApp(withWorkout(earlier, NOW - 3_600_000, [8, 8, 8, 8, 8]), '/history');
  expect(await repsChart()).toHaveAccessibleName(/Wednesday 6 January: 40 reps$/);
  expect(screen.getByLabelText(/^Estimated calories chart/)).toHaveAccessibleName(/40\.0 kcal$/);
  // The axis ends at 50, and the plot is 100 high.
  expect((await latestBar()).height).toBeCloseTo(80);
});

test('acceptance 12: a deleted workout leaves the chart and the totals, and Undo restores it', async () => {
  const earlier = withWorkout(newTrainee(), NOW - 2 * DAY_MS, [6, 6, 6, 6, 6]);
  const data = withWorkout(earlier, NOW - 3_600_000, [8, 8, 8, 8, 9]);
  await renderApp(data, '/history');
  expect(await screen.findByText('71.0')).toBeOnTheScreen();
  await press(/^Wednesday 6 January/);
  await press('Delete workout');
  expect(await repsChart()).toHaveAccessibleName('Reps chart. Each workout. Monday 4 January: 30 reps');
  expect(screen.queryByText('71.0')).toBeNull();

  await press('Undo');
  expect(screen.getByText('71.0')).toBeOnTheScreen();
  await screen.unmount();
  const { sessions, enrollments } = (await startApp()).getState().data;
  expect({ sessions, enrollments }).toEqual({ sessions: data.sessions, enrollments: data.enrollments });
});

test('Undo does not carry a deleted workout across a reset', async () => {
  const store = await renderApp(trained(newTrainee()), '/history');
  await press(ENTRY);
  await press('Delete workout');
  await act(() => store.dispatch(replaceData(emptyData, 'reset')));
  await press('Undo');
  expect(store.getState().data.sessions).toEqual([]);
});

test('a correction is checked, kept from being lost, and saved', async () => {
  const store = await renderApp(withWorkout(newTrainee(), NOW - DAY_MS, [6, 6, 6, 6, 55]), '/history');
  await press(ENTRY);
  await press('Edit reps');
  await fireEvent.changeText(screen.getByLabelText('Set 5'), '');
  await press('Save');
  expect(screen.getByText('Enter a whole number from 0 to 200.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Set 5'), '5');
  await press('Cancel');
  await press('Keep editing');
  await press('Save');
  expect(store.getState().data.sessions).toMatchObject([{ totalReps: 29, kcal: 29 }]);
});

test('a long history draws only the rows in view, and marks those from the watch', async () => {
  const data = longHistory(300);
  const sessions = data.sessions.with(-1, { ...data.sessions.at(-1), source: 'watch' });
  await renderApp({ ...data, sessions }, '/history');
  await act(settle);
  const [latest, previous, ...others] = await screen.findAllByRole('button', { name: ENTRY });
  expect(within(latest).getByText('Watch')).toBeOnTheScreen();
  expect(within(previous).queryByText('Watch')).toBeNull();
  expect(others.length).toBeLessThan(40);
});

/** Android opens its picker on request, and iOS draws it in place. Neither offers a day after today. */
async function pickDate(day: number) {
  if (Platform.OS === 'android') await press(/^Date, /);
  const { mode, maximumDate } = picker.shown;
  expect([mode, maximumDate.toDateString()]).toEqual(['date', 'Wed Jan 06 2027']);
  await act(() => pick(new Date(2027, 0, day, 12)));
}

test("a past workout is added, and then moved, with the phone's date picker", async () => {
  const store = await renderApp(newTrainee(), '/history');
  await press('Add a past workout');
  await pickDate(3);
  await press('Save workout');
  await press(/^Sunday 3 January/);
  await press('Change date');
  await pickDate(4);
  await press('Save');
  expect(store.getState().data.sessions).toMatchObject([{ localDate: '2027-01-04', passed: true }]);
});
