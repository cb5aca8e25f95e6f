import { BackHandler } from 'react-native';

/** Takes over Android's back button until the returned function is called. */
export function onHardwareBack(run: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    run();
    return true;
  });
  return () => subscription.remove();
}
