import type { ReactElement } from 'react';
import { View } from 'react-native';
import { bandNames } from '@/data/movements';
import { FIRST_LOWER_SEC, HANG_SEC } from '@/training/ladder/ladder';
import { bandSchema, type Band, type Setup } from '@/types/plan';
import { Card, Hairline } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/Rows';
import { Section } from '../ui/Section';
import { onSpaceKey } from '../ui/spaceKey';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const bandWidths: Record<Band, string> = {
  thick: '4 cm or more',
  medium: 'About 3 cm',
  thin: '2 cm or less',
};

function BandChoice({ bands, onChange }: { bands: Band[]; onChange: (bands: Band[]) => void }): ReactElement {
  return (
    <View role="group" aria-label="Your bands" className="flex-row flex-wrap gap-2">
      {bandSchema.options.map((band) => {
        const isOwned = bands.includes(band);
        const toggle = (): void =>
          onChange(isOwned ? bands.filter((other) => other !== band) : [...bands, band]);
        return (
          <Touchable
            key={band}
            role="checkbox"
            aria-label={`${bandNames[band]} band`}
            aria-checked={isOwned}
            accessibilityHint={bandWidths[band]}
            onPress={toggle}
            {...onSpaceKey(toggle)}
            className={`min-h-11 grow basis-[5rem] rounded-input border px-2.5 py-2 active:opacity-60 ${isOwned ? 'border-strong bg-card' : 'border-transparent bg-well'}`}
          >
            <View className="flex-row items-center gap-1">
              <Icon
                name={isOwned ? 'check-square' : 'square'}
                size={14}
                tone={isOwned ? 'strong' : 'quiet'}
              />
              <Text variant="smallLabel">{bandNames[band]}</Text>
            </View>
            <Text variant="tiny" tone="second">
              {bandWidths[band]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** What the trainee has and can do. Lowering implies hanging, so the two answers move together. */
export function SetupFields({
  setup,
  onChange,
}: {
  setup: Setup;
  onChange: (setup: Setup) => void;
}): ReactElement {
  const change = (part: Partial<Setup>): void => onChange({ ...setup, ...part });
  const hasBand = setup.bands.length > 0;
  return (
    <>
      <Section label="What you have">
        <Card>
          <SwitchRow
            label="A resistance band"
            detail={
              hasBand && !setup.canHang
                ? 'Band reps begin once you can hang.'
                : 'A long loop, to hang from the bar.'
            }
            value={hasBand}
            onChange={(has) => change({ bands: has ? ['medium'] : [] })}
          />
          {hasBand && <BandChoice bands={setup.bands} onChange={(bands) => change({ bands })} />}
          <Hairline />
          <SwitchRow
            label="A low bar or sturdy table"
            detail="About waist high, for rows."
            value={setup.hasLowBar}
            onChange={(hasLowBar) => change({ hasLowBar })}
          />
        </Card>
      </Section>
      <Section label="What you can do">
        <Card>
          <SwitchRow
            label={`I can hang for ${HANG_SEC} seconds`}
            detail="Arms straight, feet off the floor."
            value={setup.canHang}
            onChange={(canHang) => change({ canHang, canLower: canHang && setup.canLower })}
          />
          <Hairline />
          <SwitchRow
            label={`I can lower myself for ${FIRST_LOWER_SEC} seconds`}
            detail="From the top to straight arms, under control."
            value={setup.canLower}
            onChange={(canLower) => change({ canLower, canHang: canLower || setup.canHang })}
          />
        </Card>
        <Notice message="Check that your bar is secure, and keep a steady box or chair beside it." />
      </Section>
    </>
  );
}
