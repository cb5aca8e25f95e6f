import { DarkTheme, DefaultTheme, SplashScreen, ThemeProvider, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { useInstall } from '@/hooks/useInstall';
import { usePalette } from '@/hooks/usePalette';
import { useScaledRem } from '@/hooks/useScaledRem';
import { useShippedFonts } from '@/hooks/useShippedFonts';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { loadHistory } from '@/store/app/storage';
import { runningStore } from '@/store/launch';
import { DropboxFailureDialog } from '../backup/DropboxFailureDialog';
import { LockGate } from '../lock/LockGate';
import { ModalHost } from '../ui/modal';
import { QuestionHost } from './QuestionHost';
import { ScreenStack } from './ScreenStack';
import { StorageBanner } from './StorageBanner';
import { ToastHost } from './ToastHost';
import { FailureScreen, OtherTabScreen } from './TroubleScreens';

void SplashScreen.preventAutoHideAsync();

function Frame({ children }: { children: ReactNode }): ReactElement {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  useScaledRem();
  return (
    <Provider store={runningStore()}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
        <StatusBar style="auto" />
        {/* The router's own provider gives a browser no insets. */}
        <SafeAreaProvider>
          <View className="flex-1 bg-page">{children}</View>
          <ModalHost />
        </SafeAreaProvider>
      </ThemeProvider>
    </Provider>
  );
}

function Screens(): ReactElement | null {
  const dispatch = useAppDispatch();
  useInstall();
  const hasFonts = useShippedFonts();
  const hasData = useAppSelector(({ app }) => app.loaded !== 'nothing');
  const loadError = useAppSelector(({ app }) => app.loadError);
  const isTabReplaced = useAppSelector(({ app }) => app.isTabReplaced);
  const isReady = hasFonts && (hasData || loadError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (isTabReplaced) return <OtherTabScreen />;
  if (loadError !== null)
    return <FailureScreen cause={loadError} onRetry={() => void dispatch(loadHistory())} />;
  return (
    <LockGate>
      <StorageBanner>
        <ToastHost>
          <ScreenStack />
        </ToastHost>
      </StorageBanner>
      <QuestionHost />
      <DropboxFailureDialog />
    </LockGate>
  );
}

export function AppShell(): ReactElement {
  return (
    <Frame>
      <Screens />
    </Frame>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Frame>
      <FailureScreen cause={error.message} onRetry={() => void retry()} />
    </Frame>
  );
}
