import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { movements } from '@/data/movements';
import { askToDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { sessionEdited } from '@/store/history/rules';
import { parseCount } from '@/training/typedInput';
import { limits } from '@/types/limits';
import type { Session } from '@/types/workout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabelledInput } from '../ui/LabelledInput';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

interface Props {
  session: Session;
  masthead: ReactNode;
  onClose: () => void;
}

export function RepsEditor({ session, masthead, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [texts, setTexts] = useState(() => session.sets.map(({ actualReps }) => String(actualReps)));
  const [hasTriedToSave, setTriedToSave] = useState(false);
  const parsed = texts.map((text) => parseCount(text, limits.loggedReps));
  const hasChanges = session.sets.some(({ actualReps }, index) => parsed[index]?.value !== actualReps);
  useDiscardGuard(hasChanges);

  function save(): void {
    const reps = parsed.flatMap(({ value }) => value ?? []);
    if (reps.length < texts.length) return setTriedToSave(true);
    if (hasChanges) dispatch(sessionEdited({ id: session.id, reps }));
    onClose();
  }

  async function cancel(): Promise<void> {
    if (!hasChanges || (await askToDiscard())) onClose();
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
      {masthead}
      <Section label="Edit reps">
        <Card>
          {session.sets.map(({ targetReps, movement }, index) => (
            <LabelledInput
              key={index}
              label={`Set ${index + 1}${movement ? ` · ${movements[movement].name}` : ''}`}
              suffix={`of ${targetReps}`}
              inputMode="numeric"
              selectTextOnFocus
              value={texts[index]}
              error={hasTriedToSave || texts[index] !== '' ? parsed[index]?.error : undefined}
              onChangeText={(text) => setTexts((old) => old.map((kept, at) => (at === index ? text : kept)))}
              onSubmitEditing={save}
            />
          ))}
        </Card>
        <Text variant="small" tone="quiet">
          Totals, calories and the pass mark follow. Your plan moves only if this is its latest workout.
        </Text>
      </Section>
    </Page>
  );
}
