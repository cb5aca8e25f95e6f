import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInputInstance } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { maxTested } from '@/store/coach/rules';
import { selectCoachBook } from '@/store/coach/selectors';
import { selectLatestMax } from '@/store/selectors';
import { correctableTest, looksLikeCorrection } from '@/training/maxTests';
import { parseCount } from '@/training/typedInput';
import { limits } from '@/types/limits';
import { MaxTestFields } from '../profile/MaxTestFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { SwitchRow } from '../ui/Rows';

export interface SavedTest {
  reps: number;
  savedAt: number;
  /** The max before this test. */
  before: number;
  corrects: boolean;
  estimated: boolean;
}

export function RetestForm({ onSaved }: { onSaved: (saved: SavedTest) => void }): ReactElement {
  const dispatch = useAppDispatch();
  const book = useAppSelector(selectCoachBook);
  const before = useAppSelector(selectLatestMax);
  const input = useRef<TextInputInstance>(null);
  const [id] = useState(() => nanoid());
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [estimated, setEstimated] = useState(false);
  const [corrects, setCorrects] = useState(() => looksLikeCorrection(book, Date.now()));

  const save = (): void => {
    const { value: reps, error: fault } = parseCount(text, limits.testReps);
    setError(fault);
    if (reps === undefined) return input.current?.focus();
    const now = Date.now();
    dispatch(maxTested({ id, reps, estimated, corrects, now }));
    onSaved({ reps, savedAt: now, before, corrects, estimated });
  };
  useDiscardGuard(text.trim() !== '');

  return (
    <Page dense footer={<Button label="Save result" onPress={save} />}>
      <Header
        eyebrow="Retest"
        title="Test your max"
        subtitle="One set, as many as you can."
        onBack={leaveScreen}
      />
      <MaxTestFields
        inputRef={input}
        text={text}
        estimated={estimated}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onChangeEstimated={setEstimated}
        onSubmit={save}
      />
      {correctableTest(book) && (
        <Card>
          <SwitchRow
            label={`Replace my last result of ${before}`}
            detail="For a result that was mistyped or guessed."
            value={corrects}
            onChange={setCorrects}
          />
        </Card>
      )}
    </Page>
  );
}
