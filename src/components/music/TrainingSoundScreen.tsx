import type { ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useStore';
import { groupDigits } from '@/lib/text';
import { selectTracks } from '@/store/library/selectors';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { MaxEffortCard } from './MaxEffortCard';
import { SoundSwitch, SoundSwitches } from './SoundSwitches';

function EvenLoudnessSwitch(): ReactElement {
  const tracks = useAppSelector(selectTracks);
  const tagged = tracks.filter(({ gainDb }) => typeof gainDb === 'number').length;
  const share = tracks.length > 0 ? ` (${groupDigits(tagged)} of ${groupDigits(tracks.length)} tagged)` : '';
  const detail = `Turns loud tracks down, if they have loudness tags${share}`;
  return <SoundSwitch name="evenLoudness" label="Even loudness" detail={detail} />;
}

export function TrainingSoundScreen(): ReactElement {
  return (
    <Page>
      <Header eyebrow="Music" title="During a workout" onBack={leaveScreen} />
      <Section label="Max-effort track">
        <MaxEffortCard />
      </Section>
      <Section label="Cues">
        <Card>
          <SoundSwitches />
        </Card>
      </Section>
      <Section label="Your tracks">
        <Card>
          <EvenLoudnessSwitch />
          <SoundSwitch
            name="startWithWorkout"
            label="Start with the workout"
            detail="Music begins when you press Start"
          />
          <SoundSwitch name="quieterRests" label="Quieter during rests" detail="Half volume between sets" />
          <SoundSwitch
            name="fadeAtSummary"
            label="Fade out at Summary"
            detail="Music stops after the last set"
          />
        </Card>
      </Section>
    </Page>
  );
}
