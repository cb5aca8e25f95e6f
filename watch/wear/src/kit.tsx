import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View, type TextProps } from 'react-native';
import { Touchable, type TapBehaviour } from '@/components/ui/Touchable';
import { palette, type Tone } from '@/data/palette';

// The phone's dark theme on black, in the watch's own typeface.

const colors = palette.dark;
const TOUCH = 44;

interface FaceProps {
  children: ReactNode;
  /** Lesser actions, a scroll below the first screenful. */
  more?: ReactNode;
}

/** One round screenful. Its rows are widest in the middle, where the circle is. */
export function Face({ children, more }: FaceProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={styles.screen} showsVerticalScrollIndicator={false}>
      <View role="main">
        <View style={[styles.face, { minHeight: height, paddingVertical: height * 0.085 }]}>
          {children}
          {more ? <View style={styles.moreHint} /> : null}
        </View>
        {more ? <View style={[styles.more, { paddingBottom: height * 0.25 }]}>{more}</View> : null}
      </View>
    </ScrollView>
  );
}

type LineProps = TextProps & { size?: 'small' | 'label' | 'title' | 'figure'; tone?: Tone };

export function Line({ size = 'label', tone = 'strong', ...props }: LineProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={size === 'figure' ? 1 : 1.3}
      style={[styles.line, styles[size], { color: colors[tone] }]}
      {...props}
    />
  );
}

interface KeyProps extends TapBehaviour {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'danger';
  /** Makes it a round key that shows this sign in place of the label. */
  sign?: string;
}

export function Key({ label, onPress, kind = 'primary', sign, ...behaviour }: KeyProps): ReactElement {
  const tone = ({ primary: 'page', secondary: 'strong', danger: 'danger' } as const)[kind];
  const backgroundColor = kind === 'primary' ? colors.strong : colors.well;
  return (
    <Touchable
      {...behaviour}
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.key,
        !sign && styles.wideKey,
        { backgroundColor, opacity: pressed ? 0.6 : 1 },
      ]}
    >
      <Line size={sign ? 'title' : 'label'} tone={tone}>
        {sign ?? label}
      </Line>
    </Touchable>
  );
}

export function KeyRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  face: { alignItems: 'center', justifyContent: 'space-evenly', gap: 2, paddingHorizontal: '4%' },
  more: { alignItems: 'center', gap: 8, paddingTop: 4 },
  moreHint: {
    position: 'absolute',
    bottom: 7,
    width: 7,
    height: 7,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.quiet,
    transform: [{ rotate: '45deg' }],
  },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  key: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wideKey: { minWidth: 108, paddingHorizontal: 12 },
  line: { maxWidth: '100%', textAlign: 'center', fontVariant: ['tabular-nums'] },
  small: { maxWidth: '86%', fontSize: 12, lineHeight: 16 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  title: { fontSize: 19, lineHeight: 24, fontWeight: '700' },
  figure: { fontSize: 48, lineHeight: 54, fontWeight: '700' },
});
