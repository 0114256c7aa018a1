import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Input, { type InputProps } from './Input';
import Labelled, { type LabelProps } from './Labelled';

export interface FieldProps extends LabelProps, InputProps {
  /** Suggestions, shown under the field. */
  children?: ReactNode;
}

export default function Field({ label, required, error, hint, warning, children, ...input }: FieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Labelled {...{ label, required, error, hint, warning }}>
        <Input label={label} required={required} invalid={Boolean(error)} {...input} />
      </Labelled>
      {children}
    </View>
  );
}
