import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Check } from '@/training/ladder/tryOut';
import { Tag } from '../plans/Tag';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  isDone?: boolean;
  isNext?: boolean;
  /** The workout on screen completed it. */
  isNew?: boolean;
  check?: Check;
  onTry?: (check: Check) => void;
}

export function StepRow({ label, isDone, check, isNext, isNew, onTry }: Props): ReactElement {
  const status = isDone ? 'Done' : isNext ? 'Next' : 'To come';
  return (
    <View role="listitem" className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
      <View className="max-w-full grow basis-[9rem] flex-row items-center gap-3">
        <View accessible role="img" aria-label={status}>
          <Icon
            name={isDone ? 'check-circle' : isNext ? 'arrow-right-circle' : 'circle'}
            tone={isDone ? 'passed' : isNext ? 'strong' : 'quiet'}
            size={18}
          />
        </View>
        <Text variant={isNext ? 'label' : 'body'} tone={isNext ? 'strong' : 'second'} className="flex-1">
          {label}
        </Text>
      </View>
      {isNew && (
        <Tag icon="award" tone="passed">
          New
        </Tag>
      )}
      {check && (
        <Button
          kind="secondary"
          label="Try it"
          spokenLabel={`Try it: ${label}`}
          onPress={() => onTry?.(check)}
        />
      )}
    </View>
  );
}
