import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { onKeypadKey } from '@/hooks/keypadKeys';
import { useLockoutLeft } from '@/hooks/useLockoutLeft';
import { useAppSelector } from '@/hooks/useStore';
import { triesLeft } from '@/lib/lockout';
import { countOf, minutesAndSeconds } from '@/lib/text';
import { PASSCODE_LENGTH } from '@/types/security';
import { storageProblem } from '@/store/app/storage';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';
import { ERASE_KEY, Keypad } from './Keypad';

export const WRONG_PASSCODE = 'Wrong passcode.';

interface Props {
  prompt: string;
  /** Resolves to what was wrong with the code, if anything. */
  onEntered: (passcode: string) => Promise<string | undefined>;
  corner?: ReactNode;
}

export function PasscodeEntry({ prompt, onEntered, corner }: Props): ReactElement {
  const secret = useAppSelector(({ lock }) => lock.secret);
  const waitSec = useLockoutLeft();
  // A ref, so that digits typed faster than the screen draws all count.
  const typed = useRef('');
  const [filled, setFilled] = useState(0);
  const [error, setError] = useState<string>();

  async function press(key: string): Promise<void> {
    if (waitSec > 0) return;
    const code = key === ERASE_KEY ? typed.current.slice(0, -1) : typed.current + key;
    typed.current = code.length < PASSCODE_LENGTH ? code : '';
    setFilled(code.length);
    setError(undefined);
    if (code.length < PASSCODE_LENGTH) return;
    setError(await onEntered(code).catch((cause) => `That did not work. ${storageProblem(cause)}`));
    setFilled(typed.current.length);
  }
  useEffect(() => onKeypadKey((key) => void press(key)));

  const tries = secret && error === WRONG_PASSCODE ? triesLeft(secret) : 0;
  const errorText =
    tries > 0 && tries < 3 ? `${error} ${countOf(tries, 'attempt')} left before a pause.` : error;
  const problem = waitSec > 0 ? 'Too many wrong tries.' : errorText;
  useEffect(() => AccessibilityInfo.announceForAccessibility(problem ?? prompt), [problem, prompt]);

  return (
    <View className="grow items-center justify-center gap-4">
      <Text variant="label" aria-live="polite" className="text-center">
        {prompt}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${filled} of ${PASSCODE_LENGTH} digits entered`}
        className="flex-row gap-4"
      >
        {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 ${index < filled ? 'border-strong bg-strong' : 'border-quiet bg-transparent'}`}
          />
        ))}
      </View>
      <View className="min-h-10 items-center justify-center self-stretch">
        {problem !== undefined && <ErrorText className="text-center">{problem}</ErrorText>}
        {waitSec > 0 && (
          <Text
            variant="smallLabel"
            className="text-center"
          >{`Try again in ${minutesAndSeconds(waitSec)}`}</Text>
        )}
      </View>
      <Keypad disabled={waitSec > 0} corner={corner} onKey={(key) => void press(key)} />
    </View>
  );
}
