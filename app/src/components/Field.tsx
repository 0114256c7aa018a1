import type { ReactElement, ReactNode } from 'react';
import Box from './Box';
import Input, { type InputProps } from './Input';
import Labelled, { type LabelProps } from './Labelled';

export interface FieldProps extends LabelProps, InputProps {
  /** Suggestions, shown under the field. */
  children?: ReactNode;
  /** A button beside the box. */
  trailing?: ReactNode;
}

export default function Field({
  label,
  required,
  error,
  hint,
  warning,
  children,
  trailing,
  ...input
}: FieldProps): ReactElement {
  const box = <Input label={label} required={required} invalid={Boolean(error)} {...input} />;
  return (
    <Box className="gap-1.5">
      <Labelled {...{ label, required, error, hint, warning }}>
        {trailing ? (
          <Box className="flex-row items-center gap-2">
            <Box className="flex-1">{box}</Box>
            {trailing}
          </Box>
        ) : (
          box
        )}
      </Labelled>
      {children}
    </Box>
  );
}
