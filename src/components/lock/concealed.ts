import type { ViewStyle } from 'react-native';

/** Android keeps the views under `display: 'none'`. Transparent ones would still take a hardware keyboard's focus. */
export const concealed: ViewStyle = { display: 'none' };
