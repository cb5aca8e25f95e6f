import { screen } from 'expo-router/testing-library';
import { newTrainee } from '../logbooks';
import { renderApp } from '../renderApp';

test('a trainee with a plan lands on Home', async () => {
  await renderApp(newTrainee());
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
