import type { ReactElement } from 'react';
import { leaveScreen } from '@/hooks/navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { setupChanged } from '@/store/levels/rules';
import { selectSetup } from '@/store/levels/selectors';
import { Header } from '../ui/Header';
import { Page } from '../ui/Page';
import { SetupFields } from './SetupFields';

export function EquipmentScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const setup = useAppSelector(selectSetup);
  return (
    <Page>
      <Header
        eyebrow="Your plan"
        title="Equipment and ability"
        subtitle="Your coming days change as you answer."
        onBack={leaveScreen}
      />
      <SetupFields setup={setup} onChange={(changed) => dispatch(setupChanged(changed))} />
    </Page>
  );
}
