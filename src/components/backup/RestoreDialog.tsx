import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RestoreOffer } from '@/hooks/useRestoreOffer';
import { useAppSelector } from '@/hooks/useStore';
import { countOf, groupDigits, instantText } from '@/lib/text';
import { selectHasDataToSave } from '@/store/backup/save';
import type { PortableData } from '@/types/backup';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { SaveBackupButton } from './SaveBackupButton';

const counts: Record<string, (data: PortableData) => number> = {
  Workouts: ({ sessions }) => sessions.length,
  Plans: ({ plans }) => plans.filter(({ archived }) => !archived).length,
  Reminders: ({ reminders }) => reminders.length,
  Tracks: ({ tracks }) => tracks.length,
};

const ROW = 'flex-row flex-wrap items-baseline justify-end py-2';
const CELL = 'w-[3.75rem] text-right';

function Comparison({ present, incoming }: Record<'present' | 'incoming', PortableData>): ReactElement {
  return (
    <View>
      <View aria-hidden className={ROW}>
        {['Now', 'Backup'].map((heading) => (
          <Text key={heading} variant="smallLabel" tone="quiet" className={CELL}>
            {heading}
          </Text>
        ))}
      </View>
      {Object.entries(counts).map(([label, count]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${count(present)} now, ${count(incoming)} in the backup`}
          className={`${ROW} border-t border-hairline`}
        >
          <Text className="grow">{label}</Text>
          <View className="flex-row">
            <Text variant="smallFigure" tone="quiet" className={CELL}>
              {groupDigits(count(present))}
            </Text>
            <Text variant="smallFigure" className={CELL}>
              {groupDigits(count(incoming))}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

function lossWarning(present: PortableData, incoming: PortableData): string | null {
  const kept = new Set([...incoming.sessions, incoming.liveWorkout].map((workout) => workout?.id));
  const lost = [...present.sessions, present.liveWorkout].filter(
    (workout) => workout && !kept.has(workout.id),
  );
  if (lost.length === 0) return null;
  const open = lost.includes(present.liveWorkout) ? ', counting the one that is open' : '';
  return `You will lose ${countOf(lost.length, 'workout')} that the backup does not have${open}.`;
}

function NoRoomForUndo({ answer }: Pick<RestoreOffer, 'answer'>): ReactElement {
  return (
    <Dialog title="Save a backup first?" onClose={() => answer(false)}>
      <Text tone="second">
        There is no room to keep your present data, so this restore cannot be undone. Nothing has changed yet.
      </Text>
      <DialogButtons onCancel={() => answer(false)}>
        <SaveBackupButton kind="primary" />
        <Button kind="danger" label="Replace my data" onPress={() => answer(true)} />
      </DialogButtons>
    </Dialog>
  );
}

export function RestoreDialog({ offer: { backup, answer } }: { offer: RestoreOffer }): ReactElement {
  const present = useAppSelector(({ data }) => data);
  const hasData = useAppSelector(selectHasDataToSave);
  if (!backup.canUndo) return <NoRoomForUndo answer={answer} />;
  const warning = lossWarning(present, backup.data);
  return (
    <Dialog title="Restore this backup?" onClose={() => answer(false)}>
      <View>
        <Text variant="label">{instantText(backup.meta.createdAt)}</Text>
        <Text variant="small" tone="second" numberOfLines={3}>
          {`From ${backup.meta.deviceName.slice(0, 80) || 'an unnamed device'}`}
        </Text>
      </View>
      <Comparison present={present} incoming={backup.data} />
      {warning !== null && <Notice tone="caution" message={warning} />}
      {backup.data.profile === null && (
        <Notice message="This backup has no profile, so you will be asked for yours afterwards." />
      )}
      {hasData && (
        <Text variant="small" tone="second">
          It replaces everything here except your passcode and Dropbox link. For a week, you can undo it in
          Settings.
        </Text>
      )}
      <DialogButtons onCancel={() => answer(false)}>
        <Button kind={warning ? 'danger' : 'primary'} label="Replace my data" onPress={() => answer(true)} />
      </DialogButtons>
    </Dialog>
  );
}
