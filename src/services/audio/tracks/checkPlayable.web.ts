/** expo-audio's player waits for audio data, which Safari withholds until a tap. Metadata is enough. */
export async function checkPlayable(url: string): Promise<number | null> {
  const media = new Audio();
  try {
    return await new Promise((resolve) => {
      media.onloadedmetadata = () => resolve(media.duration);
      media.onerror = () => resolve(null);
      media.preload = 'metadata';
      media.src = url;
    });
  } finally {
    media.removeAttribute('src');
    media.load();
  }
}
