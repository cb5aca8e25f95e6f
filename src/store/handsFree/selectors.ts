import { lockedHearing } from '@/services/alerts/advice';
import type { RootState } from '../types';

/** One line on what hands-free can say once the phone is locked, as things stand now. */
export function selectLockedHearing({ data, music, alerts }: RootState): string {
  const willPlay = !data.liveWorkout && data.soundSettings.startWithWorkout && data.tracks.length > 0;
  if (music.isPlaying || willPlay) return lockedHearing.everything;
  return alerts.access === 'granted' || alerts.access === null ? lockedHearing.alerts : lockedHearing.nothing;
}
