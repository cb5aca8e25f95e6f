import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { askToDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { sessionEdited } from '@/store/history/rules';
import type { Session } from '@/types/workout';
import { Button } from '../ui/Button';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { RepsFields, useRepsForm } from './RepsFields';

interface Props {
  session: Session;
  header: ReactNode;
  onClose: () => void;
}

export function RepsEditor({ session, header, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const form = useRepsForm(session.sets.map(({ actualReps }) => actualReps));
  useDiscardGuard(form.hasChanges);

  function save(): void {
    const reps = form.read();
    if (!reps) return;
    if (form.hasChanges) dispatch(sessionEdited({ id: session.id, reps }));
    onClose();
  }

  async function cancel(): Promise<void> {
    if (!form.hasChanges || (await askToDiscard())) onClose();
  }

  return (
    <Page
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button label="Cancel" kind="secondary" className="grow" onPress={() => void cancel()} />
          <Button label="Save" className="grow" onPress={save} />
        </View>
      }
    >
      {header}
      <Section label="Edit reps">
        <RepsFields workout={session} form={form} onSubmit={save} />
        <Text variant="small" tone="quiet">
          Totals, calories and the pass mark follow. Your plan moves only if this workout last moved it.
        </Text>
      </Section>
    </Page>
  );
}
