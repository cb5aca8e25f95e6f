import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Face, Key, Line } from './kit';
import { NextDayFace } from './NextDayFace';
import { WorkoutFaces } from './WorkoutFaces';
import type { WristStore } from './wristStore';

export function WearApp({ store }: { store: WristStore }): ReactElement {
  const { wrist, problems } = useSyncExternalStore(store.subscribe, store.getView);
  const [dismissed, setDismissed] = useState<string[]>([]);

  useEffect(() => {
    void store.refresh();
    const watcher = AppState.addEventListener('change', (state) => {
      if (state === 'active') void store.refresh();
    });
    return () => watcher.remove();
  }, [store]);

  const problem = Object.values(problems).find((text) => text && !dismissed.includes(text));
  if (problem) {
    return (
      <Face
        more={
          wrist && (
            <Key kind="secondary" label="Carry on" onPress={() => setDismissed([...dismissed, problem])} />
          )
        }
      >
        <Line tone="danger">Problem</Line>
        <Line size="small" role="alert">
          {problem}
        </Line>
        <Key label="Retry" onPress={() => void store.refresh()} />
      </Face>
    );
  }
  if (!wrist) return <Face>{null}</Face>;
  return wrist.workout ? (
    <WorkoutFaces wrist={wrist} workout={wrist.workout} store={store} />
  ) : (
    <NextDayFace wrist={wrist} store={store} />
  );
}
