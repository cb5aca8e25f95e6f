import { act, fireEvent, screen } from 'expo-router/testing-library';
import { selectActivePlan } from '@/store/selectors';
import { onTarget, times, traineeAfter } from '../coaching';
import { spoken } from '../fakes/expo-speech';
import { newTrainee, NOW, oneShort, trained } from '../logbooks';
import { passSeconds } from '../phone';
import { press, renderApp } from '../renderApp';

test('Plans draws the road, and activates a plan after a confirmation', async () => {
  const store = await renderApp(traineeAfter(8, times(3, onTarget)), '/plans');
  const road = await screen.findByRole('img', { name: 'Tested maxes: 8. Best set: 5. Goal: 20.' });
  await fireEvent(road.children[0], 'layout', { nativeEvent: { layout: { width: 320 } } });

  await press(/^Advanced/);
  expect(selectActivePlan(store.getState()).plan.name).toBe('Intermediate');
  await press('Activate');
  expect(selectActivePlan(store.getState()).plan).toMatchObject({
    name: 'Advanced',
    fit: { tested: 8, max: 11 },
  });
  expect(await screen.findByText('Week 1 · Day 1')).toBeTruthy();
});

test('Home offers to go back a week after two failures', async () => {
  await renderApp(traineeAfter(8, [...times(7, onTarget), oneShort, oneShort]));
  await press('Go back a week');
  expect(await screen.findByText('Week 2 · Day 1')).toBeTruthy();
});

test('the lowering count ticks and speaks each second of each negative', async () => {
  const haptics = { tick: jest.fn(), confirm: jest.fn() };
  const data = trained(newTrainee({ reps: 0 }), {
    at: NOW - 900_000,
    reps: (targets) => targets.slice(0, 2),
  });
  const store = await renderApp(data, '/workout', { haptics });
  await press('Count for me');
  for (let second = 0; second < 19; second++) await act(() => passSeconds(1));
  expect(screen.getByText('That is the set')).toBeTruthy();
  expect(haptics.tick).toHaveBeenCalledTimes(6);
  expect(spoken.join()).toBe('Step up,Ready,3,2,1,Step up,Ready,3,2,1,Done');
  await press('Close');
  expect(store.getState().music.isUnderCue).toBe(false);
});
