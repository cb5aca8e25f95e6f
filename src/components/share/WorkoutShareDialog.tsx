import { useState, type ReactElement } from 'react';
import { shareText } from '@/training/shareText';
import type { Session } from '@/types/workout';
import { SwitchRow } from '../ui/Rows';
import { ShareDialog } from './ShareDialog';
import { WorkoutPoster } from './WorkoutPoster';

interface Props {
  session: Session;
  onClose: () => void;
}

/** Reps and calories together give away body weight, so every share starts without calories. */
export function WorkoutShareDialog({ session, onClose }: Props): ReactElement {
  const [withCalories, setWithCalories] = useState(false);
  return (
    <ShareDialog
      title="Share this workout"
      card={<WorkoutPoster session={session} withCalories={withCalories} />}
      text={shareText(session, { withCalories })}
      imageName={`pull-ups-${session.localDate}`}
      onClose={onClose}
    >
      <SwitchRow
        label="Include calories"
        detail="Your body weight can be worked out from them."
        value={withCalories}
        onChange={setWithCalories}
      />
    </ShareDialog>
  );
}
