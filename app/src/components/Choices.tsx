import type { ReactElement } from 'react';
import Chip from './Chip';
import ChipRow from './ChipRow';
import Labelled, { type LabelProps } from './Labelled';
import memoByLook from './memoByLook';

interface Props<T> extends Partial<LabelProps> {
  options: readonly T[];
  value: string | number | null;
  labelOf?: (option: T) => string;
  onChange: (option: T) => void;
  scrolls?: boolean;
}

/** Chips of which one is chosen. */
function Choices<T extends string | number>({
  options,
  value,
  labelOf = String,
  onChange,
  scrolls,
  label,
  required,
  error,
  hint,
}: Props<T>): ReactElement {
  const chips = (
    <ChipRow scrolls={scrolls}>
      {options.map((option) => (
        <Chip key={option} label={labelOf(option)} chosen={option === value} onPress={() => onChange(option)} />
      ))}
    </ChipRow>
  );
  return label ? <Labelled {...{ label, required, error, hint }}>{chips}</Labelled> : chips;
}

export default memoByLook(Choices) as typeof Choices;
