import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { automaticAdjustingSet } from '@/store/coach/rules';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/Rows';

export function AdjustingSwitch(): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(({ data }) => !data.profile?.asksBeforeAdjusting);
  return (
    <Card>
      <SwitchRow
        label="Adjust targets automatically"
        detail={isOn ? 'Built-in plans follow your estimated max.' : 'The coach asks before each change.'}
        value={isOn}
        onChange={(value) => dispatch(automaticAdjustingSet(value))}
      />
    </Card>
  );
}
