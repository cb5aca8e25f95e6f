import { act, fireEvent, screen } from 'expo-router/testing-library';
import { selectActivePlan } from '@/store/selectors';
import { afterWorkouts, lastSetOf, onTarget, times, traineeAfter } from '../coaching';
import { spoken } from '../fakes/expo-speech';
import { nearTwenty, newClimber } from '../ladders';
import { NOW, oneShort, trained } from '../logbooks';
import { passSeconds } from '../phone';
import { press, renderApp } from '../renderApp';

test('Plans draws the road, and activates a plan after a confirmation', async () => {
  const store = await renderApp(traineeAfter(8, times(3, onTarget)), '/plans');
  const road = await screen.findByRole('img', { name: /Tests: 8\./ });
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
  const climber = newClimber();
  Object.assign(climber.plans[0].days[0], {
    sets: [3, 2, 2, 4],
    movements: ['scapular', 'row', 'negative', 'row'],
    lowerSec: 3,
  });
  const data = trained(climber, {
    at: NOW - 900_000,
    reps: (targets) => targets.slice(0, 2),
  });
  await renderApp(data, '/workout', { haptics });
  await press('Count for me');
  for (let second = 0; second < 19; second++) await act(() => passSeconds(1));
  expect(screen.getByText('That is the set')).toBeTruthy();
  expect(haptics.tick).toHaveBeenCalledTimes(6);
  expect(spoken.join()).toBe('Step up,Ready,3,2,1,Step up,Ready,3,2,1,Done');
  await press('Close');
  expect(screen.queryByText('That is the set')).toBeNull();
});

test('a set can be swapped, and a first pull-up logged, on Workout', async () => {
  const store = await renderApp(newClimber());
  await press('Start');
  expect(await screen.findByRole('button', { name: 'How to: Scapular pull' })).toBeTruthy();
  await press('Easier: Row');
  expect(store.getState().data.liveWorkout.day.movements[0]).toBe('row');
  await press('I did a pull-up');
  await press('Yes, log it');
  expect(screen.getByText('Your first pull-up!')).toBeTruthy();
  expect(selectActivePlan(store.getState()).plan.fit).toMatchObject({ tested: 1, max: 1 });
});

test('reaching 20 shows the journey, and then takes the next goal', async () => {
  const store = await renderApp(afterWorkouts(nearTwenty(), [lastSetOf(20)]), '/goal');
  expect(await screen.findByText(/^From 12 to 20/)).toBeTruthy();
  await press('Choose what is next');
  await press('Set my goal');
  expect(store.getState().data.profile.goal).toEqual({ kind: 'reach', reps: 25 });
});
