/** @jest-environment ./test/layout/environment.js */
import { act, render, screen } from 'expo-router/testing-library';
import { globSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { ScrollView, Text as PlainText, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/hooks/overlays';
import '../fakes/@react-native-community+datetimepicker';
import { openRoute } from '../renderApp';
import { faultsOnPhones } from './phones';
import { tours } from './tours';

jest.mock('@shopify/flash-list', () => ({
  ...jest.requireActual('@shopify/flash-list'),
  FlashList: require('./PlainList').PlainList,
}));

jest.mock('react-native-sortables', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: { Grid: require('./PlainList').PlainGrid, Handle: View } };
});

// Notes the file that last asked for a Dialog.
let mockDialogCaller = '';
jest.mock('@/components/ui/Dialog', () => {
  const { Dialog } = jest.requireActual('@/components/ui/Dialog');
  return {
    get Dialog() {
      mockDialogCaller = /src\/components\/(?!ui\/Dialog)[\w/.]+\.tsx/.exec(new Error().stack!)?.[0] ?? '';
      return Dialog;
    },
  };
});

afterEach(() => act(() => showToast(null)));

const seen = new Set<string>();
let toursTaken = 0;

test.each(Object.keys(tours))('%s: each screen fits every phone', async (name) => {
  const faults: string[] = [];
  await tours[name](async (sign) => {
    await screen.findAllByText(sign);
    seen.add(openRoute());
    seen.add(mockDialogCaller);
    faults.push(...(await faultsOnPhones()).map((fault) => `${sign}: ${fault}`));
  });
  toursTaken++;
  expect(faults).toEqual([]);
});

test('the tours leave out no route and no dialog', () => {
  expect(toursTaken).toBe(Object.keys(tours).length);
  const routes = globSync('app/**/*.tsx')
    .filter((file) => !file.endsWith('_layout.tsx'))
    .map((file) => relative('app', file).replace(/(\/index)?\.tsx$/, ''));
  const dialogs = globSync('src/components/**/*.tsx').filter((file) =>
    /<Dialog\s/.test(readFileSync(file, 'utf8')),
  );
  expect([...routes, ...dialogs].filter((name) => !seen.has(name))).toEqual([]);
});

describe('a planted fault is found', () => {
  const sixths = [1, 2, 3, 4, 5, 6].map((week) => (
    <Text key={week} style={{ width: '16.67%' }}>
      {week}
    </Text>
  ));
  test.each([
    [
      /“Intermediate” is wider than its box \(320 at 200%, 390 at 200%\)/,
      <Text key="" style={{ width: 160 }}>
        Intermediate
      </Text>,
    ],
    [
      /“Wide” sticks out sideways \(320 at 200%, 320 at 150%, 320 at 100%\)/,
      <Text key="" style={{ width: 340 }}>
        Wide
      </Text>,
    ],
    [
      /“Tall” is taller than its room/,
      <View key="" style={{ height: 30 }}>
        <View>
          <View style={{ height: 40 }}>
            <Text>Tall</Text>
          </View>
        </View>
      </View>,
    ],
    [
      /holds 5 of its 6 columns/,
      <View key="" className="flex-row flex-wrap">
        {sixths}
      </View>,
    ],
    [/“Bare” has no shipped font/, <PlainText key="">Bare</PlainText>],
    [/“Bare” has no colour/, <PlainText key="">Bare</PlainText>],
    [
      /“Go” is under 44 points/,
      <View key="" style={{ width: 40 }}>
        <Button label="Go" onPress={() => {}} />
      </View>,
    ],
    [
      /“High” lies under a system bar/,
      <Text key="" style={{ marginTop: -50 }}>
        High
      </Text>,
    ],
    [
      /“Long” has too little room to scroll in/,
      <ScrollView key="" style={{ height: 60, flexGrow: 0 }}>
        <Text style={{ height: 200 }}>Long</Text>
      </ScrollView>,
    ],
  ])('%s', async (fault, planted) => {
    await render(<View style={{ paddingTop: 50 }}>{planted}</View>);
    expect(await faultsOnPhones()).toContainEqual(expect.stringMatching(fault));
  });
});
