import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, Text } from 'react-native';
import { InModal, ModalHost } from './modal';

// The props of each render of a Modal, latest last.
const mockModals: any[] = [];
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: (props) => (mockModals.push(props), props.visible ? props.children : null),
}));

const closed = jest.fn();
const mounted = jest.fn();

function Content({ label }) {
  useState(() => mounted(label));
  return <Text>{label}</Text>;
}

const app = (...labels) => (
  <>
    {labels.map((label) => (
      <InModal key={label} label={label} onClose={() => closed(label)}>
        <Content label={label} />
      </InModal>
    ))}
    <ModalHost />
  </>
);

const report = (event) => act(() => mockModals.at(-1)[event]());

beforeEach(async () => {
  await render(app('First'));
  await report('onShow');
  mockModals.length = 0;
  jest.clearAllMocks();
});

test('a dialog that replaces another takes over the open Modal', async () => {
  await screen.rerender(app('Second'));
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(new Set(mockModals.map(({ visible }) => visible))).toEqual(new Set([true]));
});

test('a dialog that opens just after another closed waits until iOS has dismissed the Modal', async () => {
  await screen.rerender(app());
  await screen.rerender(app('Second'));
  if (Platform.OS === 'ios') {
    expect(mockModals.at(-1).visible).toBe(false);
    await report('onDismiss');
  }
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('a dialog above another hides it, takes Back, and gives it back as it was', async () => {
  await screen.rerender(app('First', 'Second'));
  expect(screen.queryByText('First')).toBeNull();
  await report('onRequestClose');
  expect(closed.mock.calls).toEqual([['Second']]);
  await screen.rerender(app('First'));
  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(mounted.mock.calls).toEqual([['Second']]);
});
