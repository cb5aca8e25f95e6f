/** `failure` makes every capture reject. */
export const snapshots = { taken: 0, failure: null as Error | null };

export async function captureRef(view, { result = 'tmpfile' } = {}) {
  if (snapshots.failure) throw snapshots.failure;
  if (!view?.current) throw new Error(`findNodeHandle failed to resolve view=${view}`);
  if (result !== 'base64') throw new Error(`The fake has no "${result}" result.`);
  snapshots.taken += 1;
  return Buffer.from(`PNG ${snapshots.taken}`).toString('base64');
}

beforeEach(() => void Object.assign(snapshots, { taken: 0, failure: null }));
