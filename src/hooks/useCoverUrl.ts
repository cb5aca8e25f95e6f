import { useEffect, useState } from 'react';
import { coverUrlOf } from '@/store/library/files';
import { useAppDispatch, useAppSelector } from './useStore';
import type { Track } from '@/types/music';

/** Null for a track with no cover, or whose files are gone. */
export function useCoverUrl({ id, cover }: Track): string | null {
  const dispatch = useAppDispatch();
  const name = useAppSelector(({ library }) => (library.faults[id] === 'missing' ? undefined : cover));
  const [found, setFound] = useState<{ name: string; url: string | null }>();
  useEffect(() => {
    let isCurrent = true;
    if (name) void dispatch(coverUrlOf(name)).then((url) => isCurrent && setFound({ name, url }));
    return () => void (isCurrent = false);
  }, [dispatch, name]);
  // A list reuses its rows, so the last answer may be for another track.
  return found && found.name === name ? found.url : null;
}
