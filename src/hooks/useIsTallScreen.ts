import { useWindowDimensions } from 'react-native';

export const useIsTallScreen = (): boolean => useWindowDimensions().height >= 760;
