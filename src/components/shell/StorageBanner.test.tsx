import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { saveEnded } from '@/store/app/slice';
import { newTrainee } from '@test/logbooks';
import { startApp } from '@test/phone';
import { StorageBanner } from './StorageBanner';

function Insets() {
  const { top, bottom } = useSafeAreaInsets();
  return <Text>{`top ${top}, bottom ${bottom}`}</Text>;
}

test('the screen beneath the banner does not clear the notch a second time', async () => {
  const store = await startApp(newTrainee());
  await render(
    <Provider store={store}>
      <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
        <StorageBanner>
          <Insets />
        </StorageBanner>
      </SafeAreaInsetsContext>
    </Provider>,
  );
  expect(screen.getByText('top 47, bottom 34')).toBeOnTheScreen();
  await act(() => store.dispatch(saveEnded('The disk is full.')));
  expect(screen.getByText(/The disk is full/)).toBeOnTheScreen();
  expect(screen.getByText('top 0, bottom 34')).toBeOnTheScreen();
});
