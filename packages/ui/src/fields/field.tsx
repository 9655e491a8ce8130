import type { ReactNode } from 'react';
import { Text } from '../content/text.tsx';
import { Column } from '../layout/flow.tsx';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string | null;
}

/** Puts a label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {!!error && (
        <Text role="alert" announced variant="caption" ink="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" ink="quiet">
          {hint}
        </Text>
      )}
    </Column>
  );
}
