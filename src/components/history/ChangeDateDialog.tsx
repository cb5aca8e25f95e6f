import type { ReactElement } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { sessionRedated } from '@/store/history/rules';
import type { Session } from '@/types/workout';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { Text } from '../ui/Text';
import { DateField, usePastDate } from './DateField';

export function ChangeDateDialog({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const date = usePastDate(session.localDate);

  function save(): void {
    if (date.value === undefined) return;
    dispatch(sessionRedated({ id: session.id, localDate: date.value, now: Date.now() }));
    onClose();
  }

  return (
    <Dialog title="When was this workout?" onClose={onClose}>
      <DateField field={date} />
      <Text variant="small" tone="quiet">
        Your streak and charts follow. Your place in the plan stays.
      </Text>
      <DialogButtons onCancel={onClose}>
        <Button label="Save" onPress={save} />
      </DialogButtons>
    </Dialog>
  );
}
