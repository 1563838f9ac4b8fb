import type { ReactElement } from 'react';
import { Text } from './Text';

/** Says what is wrong with the field above it, if anything is. */
export function FieldError({ error }: { error?: string }): ReactElement | null {
  return error ? (
    <Text role="alert" size="secondary" tone="ashubh">
      {error}
    </Text>
  ) : null;
}
