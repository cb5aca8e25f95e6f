import type { RootState } from './types';

/** A listener's predicate that holds when any of these values is not what it was. */
export const onChangeOf =
  (inputs: (state: RootState) => unknown[]) =>
  (_action: unknown, next: RootState, previous: RootState): boolean => {
    const before = inputs(previous);
    return inputs(next).some((input, index) => input !== before[index]);
  };
