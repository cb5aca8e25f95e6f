import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/useStore';
import { selectProfile } from '@/store/selectors';
import { BackupSection } from '../backup/BackupSection';
import { LevelLinks } from '../ladder/LevelLinks';
import { SoundSwitches } from '../music/SoundSwitches';
import { Card, Hairline } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { LinkRow } from '../ui/Rows';
import { Section } from '../ui/Section';
import { WatchSection } from '../watch/WatchSection';
import { LockSection } from './LockSection';
import { ResetSection } from './ResetSection';
import { WeightSection } from './WeightSection';

export function PreferencesScreen(): ReactElement {
  const profile = useAppSelector(selectProfile);
  const onCount = useAppSelector(({ data }) => data.reminders.filter(({ enabled }) => enabled).length);
  return (
    <Page>
      <Header eyebrow="Pull-Up Coach" title="Settings" onBack={leaveScreen} />
      {profile && <WeightSection profile={profile} />}
      <Section label="Training">
        <Card>
          <LinkRow
            icon="bell"
            label="Reminders"
            detail={`${onCount || 'None'} switched on`}
            onPress={() => router.navigate('/reminders')}
          />
          {profile && (
            <>
              <Hairline />
              <LinkRow
                icon="trending-up"
                label="Retest your max"
                detail="See where you stand today"
                onPress={() => router.navigate('/retest')}
              />
            </>
          )}
          <LevelLinks />
        </Card>
      </Section>
      <Section label="Cues">
        <Card>
          <SoundSwitches />
        </Card>
      </Section>
      <LockSection />
      <BackupSection />
      <WatchSection />
      <ResetSection />
    </Page>
  );
}
