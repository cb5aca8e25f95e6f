import type { ReactElement } from 'react';
import { View } from 'react-native';
import { leaveScreen } from '@/hooks/navigation';
import { usePlanForm } from '@/hooks/usePlanForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectCanCreatePlans } from '@/store/customPlans/selectors';
import { resized } from '@/training/planDraft';
import { limits } from '@/types/limits';
import type { Plan } from '@/types/plan';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { LabelledInput } from '../ui/LabelledInput';
import { Header } from '../ui/Header';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { CountField } from './CountField';
import { WeekFields } from './WeekFields';

const dimensions = [
  { name: 'weeks', label: 'Weeks' },
  { name: 'daysPerWeek', label: 'Days a week' },
] as const;

/** Without `stored`, it makes a new plan. */
export function PlanForm({ stored }: { stored: Plan | undefined }): ReactElement {
  const canCreate = useAppSelector(selectCanCreatePlans);
  const form = usePlanForm(stored);
  const { draft, setDraft } = form;
  return (
    <Page
      footer={
        <>
          {form.problem !== null && <Notice tone="danger" message={form.problem} />}
          <Button label="Save plan" onPress={form.save} />
        </>
      }
    >
      <Header eyebrow="Your own plan" title={stored ? 'Edit plan' : 'New plan'} onBack={leaveScreen} />
      <Card>
        <LabelledInput
          label="Plan name"
          value={draft.name}
          error={form.nameError}
          onChangeText={(name) => setDraft({ ...draft, name })}
        />
        <View className="flex-row flex-wrap gap-3">
          {dimensions.map(({ name, label }) => (
            <CountField
              key={name}
              label={label}
              range={limits[name]}
              text={draft[name]}
              className="grow basis-[6rem]"
              onChange={(text) => setDraft(resized(draft, name, text))}
            />
          ))}
        </View>
      </Card>
      {form.isActive && (
        <Notice message="This is your active plan. You keep your place and your history. If your next day is cut, you move to the nearest one left." />
      )}
      <WeekFields draft={draft} week={form.week} onChange={setDraft} onChangeWeek={form.setWeek} />
      {stored && (
        <View className="gap-2 border-t border-hairline pt-7">
          {canCreate && (
            <Button label="Duplicate plan" icon="layers" kind="secondary" onPress={form.duplicate} />
          )}
          <Button label="Delete plan" icon="trash-2" kind="danger" onPress={() => void form.remove(stored)} />
        </View>
      )}
    </Page>
  );
}
