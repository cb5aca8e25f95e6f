import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import type { Mix } from '@/types/music';
import { Button, IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { MixChoices } from './MixChoices';
import { MixNameDialog } from './MixNameDialog';

const openMix = ({ id }: Mix): void => router.push({ pathname: '/music/mix/[id]', params: { id } });

export function MixesScreen(): ReactElement {
  const [isNaming, setIsNaming] = useState(false);
  return (
    <Page footer={<Button icon="plus" label="New mix" onPress={() => setIsNaming(true)} />}>
      <Header eyebrow="Music" title="Mixes" onBack={leaveScreen} />
      <Section label="A workout plays">
        <Card className="py-1">
          <MixChoices
            renderAction={(mix) => (
              <IconButton
                icon="chevron-right"
                label={`Open ${mix.name}`}
                className="-mr-2"
                onPress={() => openMix(mix)}
              />
            )}
          />
        </Card>
        <Text variant="small" tone="quiet">
          A mix is some of your tracks, in an order of its own. An m3u playlist that you add on Music becomes
          one too.
        </Text>
      </Section>
      {isNaming && (
        <MixNameDialog mix={{ trackIds: [] }} onSaved={openMix} onClose={() => setIsNaming(false)} />
      )}
    </Page>
  );
}
