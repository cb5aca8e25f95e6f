import type { ReactElement } from 'react';
import { View } from 'react-native';
import { groupDigits } from '@/lib/text';
import { journeyText, type Journey } from '@/training/goal/reaching';
import type { MaxTest } from '@/types/profile';
import type { Shareable } from '../share/ShareDialog';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { StatTiles } from '../ui/StatTiles';
import { Text } from '../ui/Text';
import { JourneyBars, testDateText } from './JourneyBars';
import { Reveal } from './Reveal';

interface Props {
  test: MaxTest;
  journey: Journey;
}

export function JourneyStory({ test, journey }: Props): ReactElement {
  const { milestones, weeks, workouts, reps } = journey;
  return (
    <>
      <Reveal>
        <View className="items-center">
          <Text variant={test.reps < 100 ? 'counterLarge' : 'counter'} tone="passed">
            {test.reps}
          </Text>
          <Text variant="title" aria-level={2} className="text-center">
            pull-ups in a row
          </Text>
          <Text tone="second" className="pt-2 text-center">
            {journeyText(journey)}
          </Text>
        </View>
      </Reveal>
      <Section label="Your journey">
        <Card>
          <JourneyBars tests={milestones} height={96} />
        </Card>
        <StatTiles
          stats={[
            { label: 'Weeks', value: groupDigits(weeks) },
            { label: 'Workouts', value: groupDigits(workouts) },
            { label: 'Reps', value: groupDigits(reps) },
          ]}
        />
      </Section>
    </>
  );
}

function JourneyPoster({ test, journey }: Props): ReactElement {
  return (
    <View className="gap-4 bg-page p-5">
      <View>
        <Text variant="eyebrow" tone="quiet">
          {testDateText(test, 'EEE d MMM yyyy')}
        </Text>
        <Text variant="clock" tone="passed">
          {test.reps}
        </Text>
        <Text variant="heading">pull-ups in a row</Text>
        <Text variant="small" tone="second">
          {journeyText(journey)}
        </Text>
      </View>
      <JourneyBars tests={journey.milestones} height={48} />
      <View className="border-t border-hairline pt-3">
        <Text variant="eyebrow">Pull-Up Coach</Text>
      </View>
    </View>
  );
}

export const shareableJourney = ({ test, journey }: Props): Shareable => ({
  title: `Share your ${test.reps}`,
  card: <JourneyPoster test={test} journey={journey} />,
  text: `${test.reps} pull-ups in a row! ${journeyText(journey)}`,
  imageName: `${test.reps}-pull-ups`,
});
