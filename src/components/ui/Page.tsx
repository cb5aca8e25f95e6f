import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, and its own gutters. */
  scrolls?: boolean;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  /** Spaces children as cards rather than as sections. */
  dense?: boolean;
}

/** The frame of every screen: a centred column inside the safe area. */
export function Page({
  children,
  footer,
  scrolls = true,
  inTabs = false,
  dense = false,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: inTabs ? 0 : bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {scrolls ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View className={`w-full max-w-column grow self-center p-4 ${dense ? 'gap-3' : 'gap-7'}`}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className="w-full max-w-column flex-1 self-center">{children}</View>
        )}
        {footer ? (
          <View className="w-full max-w-column gap-2 self-center px-4 pb-3 pt-2">{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
