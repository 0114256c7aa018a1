import type { ReactElement } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { typeSizes } from '../theme';
import type { TimeInputProps } from './TimeInput';

export default function TimeInput({ label, value, onChange }: TimeInputProps): ReactElement {
  const { fontScale } = useAppearance();
  return (
    <input
      type="time"
      dir="ltr"
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ fontSize: typeSizes.body * fontScale }}
      className="h-12 w-full rounded-field border border-edge bg-field px-4 text-ink outline-primary"
    />
  );
}
