import { useEffect } from 'react';
import { loadHistory } from '@/store/app/storage';
import { useAppDispatch, useAppSelector } from './useStore';

/** Reads the older history once the screen is up, and tells whether it is in. */
export function useWholeHistory(): boolean {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(loadHistory());
  }, [dispatch]);
  return useAppSelector(({ app }) => app.loaded === 'all');
}
