import type { ReactElement } from 'react';
import { Text } from './Text';

/** What is wrong with a field or an action, shown beside it. */
export function ErrorText({ className, children }: { className?: string; children: string }): ReactElement {
  return (
    <Text role="alert" variant="small" tone="danger" className={className}>
      {children}
    </Text>
  );
}
