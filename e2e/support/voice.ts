import type { Page } from '@playwright/test';

const SERVER_VOICE = { voiceURI: 'server', lang: 'en-US', localService: false, default: true };
const DEVICE_VOICE = { voiceURI: 'device', lang: 'en-GB', localService: true, default: false };

/** Runs in the page. Each phrase is noted with its time and voice, and takes a second. */
function standInForSpeech(voices) {
  const phrases: any[] = [];
  let current: any;
  Object.assign(window, { phrases, SpeechSynthesisUtterance: class {} });
  Object.assign(speechSynthesis, {
    getVoices: () => voices,
    speak(utterance) {
      phrases.push({
        text: utterance.text,
        at: Date.now(),
        voice: utterance.voice?.voiceURI,
        overlaps: !!current,
      });
      current = utterance;
      utterance.onstart();
      setTimeout(() => {
        if (current !== utterance) return;
        current = undefined;
        utterance.onend();
      }, 1000);
    },
    cancel() {
      current?.onerror();
      current = undefined;
    },
  });
}

/** Headless Chromium has no voices. This gives it one that needs a server, as its default, and `voices`. */
export const giveVoices = (page: Page, voices = [DEVICE_VOICE]) =>
  page.addInitScript(standInForSpeech, [SERVER_VOICE, ...voices]);

export const phrasesOf = (
  page: Page,
): Promise<{ text: string; at: number; voice: string; overlaps: boolean }[]> =>
  page.evaluate(() => (window as any).phrases);
