import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { showToast } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { checkPasscode } from '@/store/lock/attempts';
import { removePasscode, setPasscode } from '@/store/lock/passcode';
import { selectHasPasscode, selectIsLocked } from '@/store/lock/selectors';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Text } from '../ui/Text';
import { PasscodeEntry, WRONG_PASSCODE } from './PasscodeEntry';

const actions = {
  set: { title: 'Set passcode', done: 'The passcode is on.' },
  change: { title: 'Change passcode', done: 'The passcode is changed.' },
  off: { title: 'Turn off passcode', done: 'The passcode is off.' },
};

const prompts = {
  current: 'Enter your current passcode',
  choose: 'Choose a 4-digit passcode',
  repeat: 'Enter it once more',
};

type PasscodeStage = { name: 'current' | 'choose' } | { name: 'repeat'; chosen: string };

export function PasscodeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const params = useLocalSearchParams<{ action?: string }>();
  const hasPasscode = useAppSelector(selectHasPasscode);
  const isLocked = useAppSelector(selectIsLocked);
  const [action] = useState<keyof typeof actions>(
    !hasPasscode ? 'set' : params.action === 'off' ? 'off' : 'change',
  );
  const [step, setStep] = useState<PasscodeStage>({ name: hasPasscode ? 'current' : 'choose' });

  // On a small phone a toast would lie over the keypad.
  useEffect(() => showToast(null), []);

  async function finish(change: Promise<void>): Promise<undefined> {
    await change;
    showToast({ message: actions[action].done });
    leaveScreen();
  }

  async function enter(code: string): Promise<string | undefined> {
    if (step.name === 'repeat') {
      if (code === step.chosen) return finish(dispatch(setPasscode(code)));
      setStep({ name: 'choose' });
      return 'The two did not match. Start again.';
    }
    if (step.name === 'choose') setStep({ name: 'repeat', chosen: code });
    else if (!(await dispatch(checkPasscode(code)))) return WRONG_PASSCODE;
    else if (action === 'off') return finish(dispatch(removePasscode()));
    else setStep({ name: 'choose' });
    return undefined;
  }

  return (
    <Page dense>
      <Header eyebrow="Settings" title={actions[action].title} onBack={leaveScreen} />
      {/* Unmounted while locked, or this keypad would also take the digits typed to unlock. */}
      {!isLocked && <PasscodeEntry prompt={prompts[step.name]} onEntered={enter} />}
      {action !== 'off' && (
        <Text variant="small" tone="quiet" className="text-center">
          A forgotten passcode cannot be recovered, so keep a backup.
        </Text>
      )}
    </Page>
  );
}
