import { useWindowDimensions } from 'react-native';

/** The window, and in `fontScale` how much the system enlarges text. */
export const useScreenSize = (): { width: number; height: number; fontScale: number } =>
  useWindowDimensions();
