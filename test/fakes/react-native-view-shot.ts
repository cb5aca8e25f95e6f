import { Platform } from 'react-native';

/** `failure` makes every capture reject. */
export const snapshots = { taken: 0, failure: null as Error | null };

/** iOS answers with a bare path, and Android with a URI. */
export async function captureRef(view) {
  if (snapshots.failure) throw snapshots.failure;
  if (!view?.current) throw new Error(`findNodeHandle failed to resolve view=${view}`);
  snapshots.taken += 1;
  return `${Platform.OS === 'ios' ? '' : 'file://'}/cache/snapshot-${snapshots.taken}.png`;
}

beforeEach(() => void Object.assign(snapshots, { taken: 0, failure: null }));
