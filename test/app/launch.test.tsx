import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { newTrainee } from '../logbooks';
import { press, renderApp } from '../renderApp';

test('a trainee with a plan lands on Home', async () => {
  await renderApp(newTrainee());
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test.each([
  [false, 'slide_from_bottom'],
  [true, 'fade'],
])('with reduced motion %s, Workout opens with %s', async (isReduced, animation) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isReduced);
  await renderApp(newTrainee());
  await press('Start');
  const stack = screen.container.queryAll(({ props }) => 'stackAnimation' in props);
  expect(stack.at(-1)!.props.stackAnimation).toBe(animation);
});
