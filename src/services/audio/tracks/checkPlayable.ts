import { createAudioPlayer } from 'expo-audio';

const LOAD_TIMEOUT_MS = 15_000;

/** Loads a file without playing it. Resolves to its length in seconds, or to null if it cannot be played. */
export async function checkPlayable(url: string): Promise<number | null> {
  const player = createAudioPlayer({ uri: url });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
      player.addListener('playbackStatusUpdate', ({ error, isLoaded, duration }) => {
        if (error || isLoaded) resolve(error ? null : duration);
      });
      if (player.isLoaded) resolve(player.duration);
    });
  } finally {
    clearTimeout(timer);
    player.remove();
    player.release();
  }
}
