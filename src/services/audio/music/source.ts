import { playableFrom } from '@/lib/music/queue';
import type { MusicSource } from '../types';

export const NO_MUSIC: MusicSource = {
  queue: { order: [], skipped: new Set() },
  player: { mixId: null, trackId: null, positionSec: 0, repeat: 'off', volume: 1 },
  trackOf: () => undefined,
  volumeFactorOf: () => 1,
  cueVolumeFactor: 1,
};

/**
 * Where to go when the current track has left the queue: to the track that followed it, or to the top (null)
 * of a newly chosen mix. Undefined while it is still there.
 */
export function trackAfterChange(before: MusicSource, after: MusicSource): string | null | undefined {
  const { trackId, mixId } = after.player;
  const isCurrent = ({ id }: { id: string }): boolean => id === trackId;
  if (after.queue.order.some(isCurrent) || !before.queue.order.some(isCurrent)) return undefined;
  if (mixId !== before.player.mixId) return null;
  const kept = new Set(after.queue.order.map(({ id }) => id));
  const goneIds = before.queue.order.map(({ id }) => id).filter((id) => !kept.has(id));
  const skipped = new Set([...after.queue.skipped, ...goneIds]);
  return playableFrom({ order: before.queue.order, skipped }, trackId)?.id ?? null;
}
