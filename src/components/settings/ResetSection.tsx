import { useState, type ReactElement } from 'react';
import { emptyData } from '@/db/layout';
import { startOverAt } from '@/hooks/navigation';
import { askToConfirm, showToast } from '@/hooks/overlays';
import { useAppDispatch } from '@/hooks/useStore';
import { replaceData, storageProblem } from '@/store/app/storage';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

export function ResetSection(): ReactElement {
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<string>();

  async function reset(): Promise<void> {
    const isSure = await askToConfirm({
      title: 'Reset all data?',
      message:
        'This erases your profile, plans, workouts, tracks, reminders, passcode and Dropbox link from this device, along with any data kept from before a restore. It cannot be undone. Backups you have saved are kept.',
      label: 'Erase everything',
      kind: 'danger',
    });
    if (!isSure) return;
    try {
      await dispatch(replaceData(emptyData, 'reset'));
      // An Undo still on offer would bring something back.
      showToast(null);
      startOverAt('/onboarding');
    } catch (error) {
      setProblem(`Your data could not be erased. ${storageProblem(error)}`);
    }
  }

  return (
    <Section label="Start over">
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      <Button kind="danger" icon="trash-2" label="Reset all data" onPress={() => void reset()} />
    </Section>
  );
}
