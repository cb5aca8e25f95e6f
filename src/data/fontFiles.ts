import Fraunces from '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';
import HankenGrotesk from '@expo-google-fonts/hanken-grotesk/400Regular/HankenGrotesk_400Regular.ttf';
import HankenGroteskBold from '@expo-google-fonts/hanken-grotesk/700Bold/HankenGrotesk_700Bold.ttf';
import JetBrainsMono from '@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf';
import Feather from '@expo/vector-icons/Feather';

export const fontFiles = { Fraunces, HankenGrotesk, HankenGroteskBold, JetBrainsMono, ...Feather.font };
