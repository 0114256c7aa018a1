import type { ReactElement } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { typeSizes } from '../theme';
import type { DayInputProps } from './DayInput';

export default function DayInput({ label, value, onChange, latest }: DayInputProps): ReactElement {
  const { fontScale } = useAppearance();
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={latest}
      onChange={(event) => onChange(event.target.value)}
      className="h-12 w-full rounded-field border border-edge bg-field px-4 text-ink"
      style={{ fontSize: Math.round(typeSizes.body * fontScale) }}
    />
  );
}
