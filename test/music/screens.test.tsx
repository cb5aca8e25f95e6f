import { act, fireEvent, screen } from 'expo-router/testing-library';
import { pickNext } from '../fakes/expo-document-picker';
import { playingQueues } from '../fakes/expo-audio';
import { newTrainee } from '../logbooks';
import { settle } from '../phone';
import { press, renderApp } from '../renderApp';
import { listenFor, songs } from './listening';

/** Every piece of text and every icon, each time that it renders. */
const mockDrawn: unknown[] = [];

jest.mock('@/components/ui/Text', () => {
  const { Text } = jest.requireActual('@/components/ui/Text');
  return { Text: (props) => (mockDrawn.push(props.children), Text.type(props)) };
});
jest.mock('@/components/ui/Icon', () => ({ Icon: ({ name }) => (mockDrawn.push(name), null) }));

async function playOnMusic() {
  const store = await renderApp(newTrainee(), '/music');
  pickNext(songs('AB', 60));
  await press('Add tracks');
  await press('Play');
  await press('Open player: A');
  return store;
}

test('as a track plays, only the seek bar renders', async () => {
  await playOnMusic();
  mockDrawn.length = 0;
  for (let second = 0; second < 20; second++) await act(() => listenFor(1));
  expect(mockDrawn).toContain('0:19');
  expect(mockDrawn.filter((drawn) => !/^\d:\d\d$/.test(String(drawn)))).toEqual([]);
});

test("the phone's sliders seek and set the volume, and the menu reorders", async () => {
  const store = await playOnMusic();
  await fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 30);
  await fireEvent(screen.getByLabelText('Volume'), 'valueChange', 45);
  await act(settle);
  expect(playingQueues()).toMatchObject([{ currentTime: 30, volume: 0.45 }]);

  await press('Back');
  await press('Options for B');
  await press('Move up');
  expect(store.getState().data.tracks.map(({ title }) => title)).toEqual(['B', 'A']);
});
