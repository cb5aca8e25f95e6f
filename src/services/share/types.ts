import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

/** `offered` means that the share sheet opened, whatever the trainee then did with it. */
export type ShareOutcome = 'offered' | 'copied' | 'downloaded';

export type ShareableView = RefObject<ComponentRef<typeof View> | null>;
