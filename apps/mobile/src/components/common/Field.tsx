import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Opposite the hint, such as a count of characters. */
  aside?: string;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  aside,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="none" style={{ gap: 6 }}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error || hint || aside ? (
        <Row align="flex-start">
          <Text
            key={error ? 'error' : 'hint'}
            role={error ? 'alert' : undefined}
            variant="caption"
            colour={error ? 'danger' : 'quiet'}
            style={{ flex: 1 }}
          >
            {error || hint}
          </Text>
          {aside ? (
            <Text variant="caption" colour="quiet">
              {aside}
            </Text>
          ) : null}
        </Row>
      ) : null}
    </Column>
  );
}
