import type { ViewStyle } from 'react-native';

/** The only style that also keeps a phone's hardware keyboard out. */
export const concealed: ViewStyle = { display: 'none' };
