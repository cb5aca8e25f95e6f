import type { ComponentProps, ReactElement } from 'react';
import { Field } from '../ui/Field';

export function TrackSearchField(props: Omit<ComponentProps<typeof Field>, 'label'>): ReactElement {
  return (
    <Field
      hideLabel
      label="Search tracks"
      placeholder="Search by title or artist"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
