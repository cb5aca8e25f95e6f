import { useState, type ReactElement } from 'react';
import { movementGuides } from '@/data/movementGuides';
import { movements } from '@/data/movements';
import { movementAt } from '@/training/planDay';
import { movementSchema, type Movement, type PlanDay } from '@/types/plan';
import { Card } from '../ui/Card';
import { LinkRow } from '../ui/Rows';
import { Section } from '../ui/Section';
import { MovementGuide } from './MovementGuide';

/** A guide for each movement that these days use. */
export function GuideList({ days }: { days: PlanDay[] }): ReactElement {
  const [open, setOpen] = useState<Movement | null>(null);
  const used = new Set(days.flatMap((day) => day.sets.map((_, index) => movementAt(day, index))));
  return (
    <Section label="How to">
      <Card>
        {movementSchema.options
          .filter((movement) => used.has(movement))
          .map((movement) => (
            <LinkRow
              key={movement}
              label={movements[movement].name}
              detail={movementGuides[movement].purpose}
              onPress={() => setOpen(movement)}
            />
          ))}
      </Card>
      {open && <MovementGuide movement={open} onClose={() => setOpen(null)} />}
    </Section>
  );
}
