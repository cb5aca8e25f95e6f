import { fireEvent, screen } from 'expo-router/testing-library';
import { backupText, threeWorkouts } from '../backups';
import { phoneStorage } from '../fakes/@react-native-async-storage+async-storage';
import { pickNext } from '../fakes/expo-document-picker';
import { newTrainee, storageEntries } from '../logbooks';
import { press, renderApp } from '../renderApp';

const data = threeWorkouts();

test('a damaged profile is said to be so, and one tap carries on with the same plan', async () => {
  phoneStorage.reset([...storageEntries(data), ['pullup/data/1/profile', '{"weightKg":7']]);
  const store = await renderApp();
  expect(await screen.findByText(/Your profile could not be read/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Max reps')).toBeNull();
  await press('Continue');
  expect(await screen.findByText('Week 2 · Day 1')).toBeOnTheScreen();
  expect(store.getState().data).toEqual(data);
});

test('a backup with no profile or test says so, and then asks for just those', async () => {
  const store = await renderApp(newTrainee(), '/settings');
  pickNext([{ name: 'backup.json', content: backupText({ ...data, profile: null, tests: [] }) }]);
  await press('Restore from file');
  expect(await screen.findByText(/This backup has no profile/)).toBeOnTheScreen();
  await press('Replace my data');
  expect(await screen.findByText(/The backup had no profile/)).toBeOnTheScreen();

  await press('Continue');
  expect(screen.getByText('Enter a whole number from 0 to 100.')).toBeOnTheScreen();
  await fireEvent.changeText(screen.getByLabelText('Body weight'), '72,5');
  await fireEvent.changeText(screen.getByLabelText('Max reps'), '9');
  await press('Continue');
  expect(await screen.findByText('Week 2 · Day 1')).toBeOnTheScreen();
  expect(store.getState().data).toMatchObject({
    profile: { weightKg: 72.5, initialTestReps: 9 },
    enrollments: data.enrollments,
  });
});
