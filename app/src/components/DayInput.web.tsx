import type { ReactElement } from 'react';
import { t } from '../i18n';
import { formatDay } from '../i18n/format';
import type { DayInputProps } from './DayInput';
import Icon from './Icon';
import Text from './Text';

/** The browser writes dates in its own language, so its input lies unseen over the shop's wording. */
export default function DayInput({ label, value, onChange, latest }: DayInputProps): ReactElement {
  return (
    <div className="relative flex h-12 items-center gap-2 rounded-field border border-edge bg-field px-4 focus-within:border-primary">
      <Icon name="calendar-outline" size={20} tone="muted" />
      <Text aria-hidden tone={value ? 'ink' : 'muted'} numberOfLines={1}>
        {value ? formatDay(value) : t('chooseDate')}
      </Text>
      <input
        type="date"
        aria-label={label}
        value={value}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0"
      />
    </div>
  );
}
