import Feather from '@expo/vector-icons/Feather';

// The page links the text fonts itself. A browser redraws when one arrives, so nothing waits.
void Promise.allSettled([Feather.loadFont()]);

export const useShippedFonts = (): boolean => true;
