import type { ViewStyle } from 'react-native';

/** iOS deletes the native views under `display: 'none'`, and the stack then loses its open screens. */
export const concealed: ViewStyle = { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' };
