import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOverlay } from '@/hooks/overlays';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

export function QuestionHost(): ReactElement | null {
  const question = useOverlay('question');
  if (!question) return null;
  const { title, message, choices, dismissLabel = 'Cancel', answer } = question;
  return (
    <Dialog title={title} onClose={() => answer(null)}>
      {message !== undefined && <Text tone="second">{message}</Text>}
      <View className="gap-2">
        {choices.map(({ value, label, kind }) => (
          <Button key={value} label={label} kind={kind} onPress={() => answer(value)} />
        ))}
        <Button label={dismissLabel} kind="quiet" onPress={() => answer(null)} />
      </View>
    </Dialog>
  );
}
