import { createContext, use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '@/data/sizes';

interface Props {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False for a screen that brings its own list and gutters. The list centres itself with `column`. */
  scrolls?: boolean;
  /** The tab bar already clears the home bar. */
  inTabs?: boolean;
  /** Spaces children as cards rather than as sections. */
  dense?: boolean;
  /** When this changes, the page goes back to its top. */
  step?: string;
}

/** For a list's content, so that the list itself spans a wide window and scrolls from its margins too. */
export const column = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;

/** What the app shows between any page's content and its footer: a toast. */
export const AboveFooter = createContext<ReactNode>(null);

/** The frame of every screen: a centred column inside the safe area. */
export function Page({
  children,
  footer,
  scrolls = true,
  inTabs = false,
  dense = false,
  step,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const aboveFooter = use(AboveFooter);
  const scroller = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    if (step !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: inTabs ? 0 : bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {scrolls ? (
          <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View className={`w-full max-w-column grow self-center p-4 ${dense ? 'gap-3' : 'gap-7'}`}>
              {children}
            </View>
          </ScrollView>
        ) : (
          children
        )}
        {aboveFooter}
        {footer ? (
          <View className="w-full max-w-column gap-2 self-center px-4 pb-3 pt-2">{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
