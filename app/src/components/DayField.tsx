import type { ReactElement, ReactNode } from 'react';
import DayInput, { type DayInputProps } from './DayInput';
import Labelled, { type LabelProps } from './Labelled';

export default function DayField({
  label,
  error,
  value,
  onChange,
  latest,
  children,
}: LabelProps & DayInputProps & { children?: ReactNode }): ReactElement {
  return (
    <Labelled label={label} error={error}>
      <DayInput {...{ label, value, onChange, latest }} />
      {children}
    </Labelled>
  );
}
