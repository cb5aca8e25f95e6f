import type { ComponentProps, ReactElement } from 'react';
import { LabelledInput } from '../ui/LabelledInput';

export function TrackSearchField(props: Omit<ComponentProps<typeof LabelledInput>, 'label'>): ReactElement {
  return (
    <LabelledInput
      hideLabel
      label="Search tracks"
      placeholder="Search"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
