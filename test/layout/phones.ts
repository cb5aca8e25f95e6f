// Gives the rendered app its real styles, and inspects it on each size of phone.
import { act, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { faultsOf } from './faults';
import { nativeStyles } from './nativeStyles';
import { allBoxes, isDrawn, layOut } from './yoga';

injectData(nativeStyles(Platform.OS));

const small = { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } };
const usual = { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } };
const phones = [small, usual].flatMap((phone) => [2, 1.5, 1].map((fontScale) => ({ ...phone, fontScale })));

const find = (element, type: string) =>
  isDrawn(element)
    ? [...(element.type === type ? [element] : []), ...element.children.flatMap((child) => find(child, type))]
    : [];

/** Tells the mounted app its new size, as the system does. Only what reads the size renders again. */
const switchTo = ({ insets, ...size }) =>
  act(() => {
    Dimensions.set({ window: { ...size, scale: 3 }, screen: { ...size, scale: 3 } } as any);
    for (const { props } of find(screen.root, 'RNCSafeAreaProvider'))
      props.onInsetsChange({ nativeEvent: { insets, frame: { x: 0, y: 0, ...size } } });
  });

/** Lays out the open dialog, or else the screen. Views that asked for their size get it, and are laid out again. */
async function settledLayout(phone) {
  const layOutTop = () => layOut(find(screen.root, 'Modal')[0] ?? screen.root, phone);
  const listening = allBoxes(layOutTop()).filter(({ props }) => props.onLayout);
  await act(async () => {
    for (const { props, left: x, top: y, width, height } of listening)
      await props.onLayout({ nativeEvent: { layout: { x, y, width, height } }, persist() {} });
  });
  return layOutTop();
}

/** Each fault of what is showing, with the phones that have it. */
export async function faultsOnPhones(): Promise<string[]> {
  const phonesByFault = new Map<string, string[]>();
  const dialogs = find(screen.root, 'Modal').length;
  for (const phone of phones) {
    await switchTo(phone);
    if (find(screen.root, 'Modal').length !== dialogs) throw new Error('A change of size closed the dialog.');
    for (const fault of new Set(faultsOf(await settledLayout(phone), phone.insets)))
      phonesByFault.set(fault, [
        ...(phonesByFault.get(fault) ?? []),
        `${phone.width} at ${phone.fontScale * 100}%`,
      ]);
  }
  return [...phonesByFault].map(([fault, where]) => `${fault} (${where.join(', ')})`);
}
