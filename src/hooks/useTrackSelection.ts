import { useCallback, useMemo, useState } from 'react';
import type { Track } from '@/types/music';

export interface TrackSelection {
  /** Null unless the trainee is selecting. */
  ids: ReadonlySet<string> | null;
  /** In the list's order, without any that have left it. */
  tracks: Track[];
  /** Starts selecting, if need be. */
  toggle(id: string): void;
  set(tracks: readonly Track[], isSelected: boolean): void;
  start(): void;
  end(): void;
}

/** A selection outlasts a search, so that the results of several can be gathered. */
export function useTrackSelection(listed: Track[], startsSelecting = false): TrackSelection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(startsSelecting ? new Set() : null);
  if (ids && listed.length === 0 && !startsSelecting) setIds(null);
  const toggle = useCallback(
    (id: string) =>
      setIds((before) => {
        const next = new Set(before);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  return {
    ids,
    tracks: useMemo(() => (ids?.size ? listed.filter(({ id }) => ids.has(id)) : []), [listed, ids]),
    toggle,
    set: (tracks, isSelected) =>
      setIds((before) => {
        const next = new Set(before);
        for (const { id } of tracks) next[isSelected ? 'add' : 'delete'](id);
        return next;
      }),
    start: () => setIds(new Set()),
    end: () => setIds(null),
  };
}
