import type { ViewStyle } from 'react-native';

/** On Android the views survive this, and a hardware keyboard can reach any that are merely transparent. */
export const concealed: ViewStyle = { display: 'none' };
