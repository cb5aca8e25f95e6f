import { useScreenSize } from './useScreenSize';

export function useIsTallScreen(): boolean {
  const { height, fontScale } = useScreenSize();
  return height / fontScale >= 760;
}
