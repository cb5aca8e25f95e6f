import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';

/** Only the picture. The row around it is the checkbox or radio button. */
export function CheckMark({
  isChecked,
  className = '',
}: {
  isChecked: boolean;
  className?: string;
}): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border ${isChecked ? 'border-strong bg-strong' : 'border-quiet bg-transparent'} ${className}`}
    >
      {isChecked && <Icon name="check" tone="page" size={15} />}
    </View>
  );
}
