import type { ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import { Notice } from '../ui/Notice';

/** For hands-free and the count of negatives, which speak without the Voice switch. */
export function NoVoiceNotice(): ReactElement | null {
  const hasVoice = useAppSelector(({ music }) => music.hasVoice);
  return hasVoice === false ? (
    <Notice message="This device has no English voice of its own, so tones take the place of words." />
  ) : null;
}

/** The same, where only the Voice switch asks for words. */
export function VoiceNotice(): ReactElement | null {
  return useAppSelector(({ data }) => data.soundSettings.voice) ? <NoVoiceNotice /> : null;
}
