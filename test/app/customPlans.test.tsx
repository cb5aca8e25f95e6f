import { fireEvent, screen } from 'expo-router/testing-library';
import { selectOwnPlans } from '@/store/customPlans/selectors';
import { selectActivePlan } from '@/store/selectors';
import { graduate, onLadders } from '../customPlans';
import { newTrainee, trained } from '../logbooks';
import { startApp } from '../phone';
import { press, renderApp } from '../renderApp';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('acceptance 7: with no completed plan, New plan is locked', async () => {
  await renderApp(newTrainee(), '/plans');
  expect(await screen.findByRole('button', { name: 'New plan' })).toBeDisabled();
});

test('acceptance 7: after a completed plan it opens the editor, and the plan outlasts a relaunch', async () => {
  await renderApp(graduate(), '/plans');
  await press('New plan');
  await type('Plan name', 'Singles');
  await type('Weeks', '2');
  await type('Day 2, set 1 reps', '1');
  await press('Back');
  await press('Keep editing');
  await press('Copy week 1');
  await press('Week 2');
  await press('Save plan');

  await screen.unmount();
  const plan = (await startApp()).getState().data.plans.find(({ name }) => name === 'Singles');
  expect(plan.days.map(({ sets }) => sets[0])).toEqual([4, 1, 4, 4, 1, 4]);
});

test('the editor is locked by its address too, even before onboarding', async () => {
  await renderApp(undefined, '/plan-editor');
  expect(await screen.findByText(/^Finish any built-in plan/)).toBeOnTheScreen();
});

test('a built-in plan cannot be edited by its address', async () => {
  await renderApp(graduate(), '/plan-editor?id=round-1');
  expect(await screen.findByText('No such plan')).toBeOnTheScreen();
});

test('a duplicate takes the unsaved changes, and leaves the original', async () => {
  const store = await renderApp(onLadders(), '/plan-editor?id=ladders');
  await type('Weeks', '1');
  await press('Duplicate plan');
  expect(store.getState().data.plans.slice(1)).toMatchObject([
    { name: 'Ladders', weeks: 4 },
    { name: 'Ladders copy', weeks: 1 },
  ]);
});

test("another plan's name is refused, whatever its capitals and spaces", async () => {
  const store = await renderApp(onLadders(), '/plan-editor');
  await type('Plan name', ' LADDERS ');
  await press('Save plan');
  expect(screen.getByText('You already have a plan with this name.')).toBeOnTheScreen();
  await type('Plan name', 'Ladders 2');
  await press('Save plan');
  expect(selectOwnPlans(store.getState()).map(({ name }) => name)).toEqual(['Ladders', 'Ladders 2']);
});

test('deleting the active plan asks, and keeps its workouts', async () => {
  const store = await renderApp(trained(onLadders()), '/plan-editor?id=ladders');
  await press('Delete plan');
  expect(screen.getByText(/It is your active plan/)).toBeOnTheScreen();
  await press('Delete');
  expect(selectActivePlan(store.getState())).toBeNull();
  expect(store.getState().data.sessions).toHaveLength(1);
});
