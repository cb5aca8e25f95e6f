import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '@/hooks/overlays';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useAppDispatch } from '@/hooks/useStore';
import { profileChanged } from '@/store/profile/rules';
import { parseWeight, weightIn } from '@/training/typedInput';
import type { Profile, Units } from '@/types/profile';
import { WeightFields } from '../profile/WeightFields';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function WeightSection({ profile: { weightKg, units } }: { profile: Profile }): ReactElement {
  const dispatch = useAppDispatch();
  // The shown weight is rounded, so only what was typed is ever read back.
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);
  const shown = String(weightIn(units, weightKg));
  useDiscardGuard(draft !== null);

  function save(): void {
    if (!draft) return;
    const { value, error } = parseWeight(draft.text, units);
    if (error !== undefined) return setDraft({ ...draft, error });
    dispatch(profileChanged({ weightKg: value }));
    setDraft(null);
    Keyboard.dismiss();
    showToast({ message: `Weight saved: ${weightIn(units, value)} ${units}.` });
  }

  /** A number that is still unsaved stays as typed, and takes the new unit. */
  function switchUnits(next: Units): void {
    dispatch(profileChanged({ units: next }));
    setDraft(draft && { text: draft.text });
  }

  return (
    <Section label="Profile">
      <Card>
        <WeightFields
          text={draft?.text ?? shown}
          units={units}
          error={draft?.error}
          onChangeText={(text) => setDraft(text === shown ? null : { text })}
          onChangeUnits={switchUnits}
          onSubmit={save}
        />
        {draft && <Button label="Save weight" onPress={save} />}
        <Text variant="small" tone="quiet">
          Your weight sets the calorie estimate. Past workouts keep theirs.
        </Text>
      </Card>
    </Section>
  );
}
