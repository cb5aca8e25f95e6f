import { sound } from '@test/fakes/expo-audio';
import { listenFor } from '@test/music/listening';
import { Clips } from './clips';

test('the start of a clip that first had to load is not taken for the device’s delay', async () => {
  const clips = new Clips({ beat: () => undefined } as any, () => undefined);
  const playCountIn = async (lagMs: number) => {
    sound.startLagMs = lagMs;
    await clips.play('countIn', { sec: 0, volume: 1 }, () => true);
    await listenFor(6);
  };
  await playCountIn(350);
  expect(clips.startLagMs).toBe(0);
  await playCountIn(100);
  expect(clips.startLagMs).toBe(100);
});
