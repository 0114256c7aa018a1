import type { ReactElement, ReactNode } from 'react';
import Box from './Box';
import Text from './Text';

export interface LabelProps {
  label: string;
  required?: boolean;
  error?: string;
  hint?: string;
  warning?: string;
}

/** A label above a control, and its message below. */
export default function Labelled({
  label,
  required,
  error,
  hint,
  warning,
  children,
}: LabelProps & { children: ReactNode }): ReactElement {
  const message = error ?? warning ?? hint;
  return (
    <Box className="gap-1.5">
      <Text weight="medium">
        {label}
        {required && <Text tone="danger"> *</Text>}
      </Text>
      {children}
      {message ? (
        <Text role={error ? 'alert' : undefined} size="secondary" tone={error ? 'danger' : warning ? 'warn' : 'muted'}>
          {message}
        </Text>
      ) : null}
    </Box>
  );
}
