import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWholeHistory } from '@/hooks/useWholeHistory';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Spinner } from '../ui/Spinner';
import { NextRound } from './NextRound';

export function NoPlanCard(): ReactElement {
  return (
    <Card>
      {useWholeHistory() ? <NextRound /> : <Spinner label="Fitting your next round" />}
      <Button label="Choose another plan" kind="quiet" onPress={() => router.navigate('/plans')} />
    </Card>
  );
}
