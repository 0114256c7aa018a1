import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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
    <View className="gap-1.5">
      <Labelled {...{ label, required, error, hint, warning }}>
        {trailing ? (
          <View className="flex-row items-center gap-2">
            <View className="flex-1">{box}</View>
            {trailing}
          </View>
        ) : (
          box
        )}
      </Labelled>
      {children}
    </View>
  );
}
