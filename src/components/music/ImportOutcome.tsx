import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '@/hooks/useStore';
import { countOf, groupDigits, minutesAndSeconds } from '@/lib/text';
import { importReportClosed, type ImportReport } from '@/store/library/slice';
import { Button, IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A folder can bring hundreds of names, so a line shows this many until the rest are asked for. */
const NAMES_SHOWN = 4;

interface Detail {
  names: string[];
  say: (names: string) => string;
}

function summaryOf({ added, relinked, alreadyListed, refused, playlists, left }: ImportReport): string {
  const sentences = [
    added > 0 && `Added ${countOf(added, 'track')}.`,
    relinked > 0 && `Relinked ${countOf(relinked, 'track')}.`,
    ...playlists.map(({ name, count, isNew }) =>
      isNew ? `Made the mix “${name}” of ${countOf(count, 'track')}.` : `You have the mix “${name}” already.`,
    ),
    alreadyListed.length > 0 && `${countOf(alreadyListed.length, 'file')} already in your list.`,
    refused.length > 0 && `${countOf(refused.length, 'file')} not added.`,
    left > 0 && `Stopped with ${countOf(left, 'file')} left.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'No music was found there.';
}

function warningsOf({ refused, cutShort, playlists }: ImportReport): Detail[] {
  const details: Detail[] = [
    ...[...new Set(refused.map(({ cause }) => cause))].map((cause) => ({
      names: refused.flatMap((file) => (file.cause === cause ? file.name : [])),
      say: (names: string) => `${names}: ${cause}`,
    })),
    {
      names: cutShort.map(
        ({ name, durationSec }) => `${name} (${minutesAndSeconds(Math.round(durationSec))})`,
      ),
      say: (names) => `Cut short, so only the start plays: ${names}`,
    },
    ...playlists.map(({ name, missing }) => ({
      names: missing,
      say: (names: string) => `Missing from “${name}”: ${names}`,
    })),
  ];
  return details.filter(({ names }) => names.length > 0);
}

/** What became of each file of the last import. */
export function ImportOutcome({ report }: { report: ImportReport }): ReactElement {
  const dispatch = useAppDispatch();
  const [showsAll, setShowsAll] = useState(false);
  const warnings = warningsOf(report);
  const repeats: Detail = { names: report.alreadyListed, say: (names) => `Already in your list: ${names}` };
  const details = repeats.names.length > 0 ? [...warnings, repeats] : warnings;
  const isLong = (names: string[]): boolean => !showsAll && names.length > NAMES_SHOWN + 1;
  const listOf = (names: string[]): string =>
    isLong(names)
      ? `${names.slice(0, NAMES_SHOWN).join(', ')} and ${groupDigits(names.length - NAMES_SHOWN)} more`
      : names.join(', ');
  return (
    <View role="alert" className="flex-row items-start gap-2.5 rounded-button bg-well pl-3">
      <View className="pt-3.5">
        {warnings.length > 0 ? (
          <Icon name="alert-triangle" tone="caution" size={16} />
        ) : (
          <Icon name="check-circle" tone="passed" size={16} />
        )}
      </View>
      <View className="flex-1 gap-2 py-3">
        <Text variant="smallLabel">{summaryOf(report)}</Text>
        {details.map(({ names, say }, at) => (
          <Text key={at} variant="small" tone="second">
            {say(listOf(names))}
          </Text>
        ))}
        {details.some(({ names }) => isLong(names)) && (
          <Button
            kind="secondary"
            label="Show all names"
            className="self-start"
            onPress={() => setShowsAll(true)}
          />
        )}
      </View>
      <IconButton icon="x" label="Close report" onPress={() => dispatch(importReportClosed())} />
    </View>
  );
}
