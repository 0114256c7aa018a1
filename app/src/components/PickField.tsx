import type { ReactElement } from 'react';
import { t } from '../i18n';
import Icon from './Icon';
import Labelled, { type LabelProps } from './Labelled';
import Tappable from './Tappable';
import Text from './Text';

interface Props extends LabelProps {
  value: string;
  onPress: () => void;
}

/** A field whose value is picked from a list too long for chips. */
export default function PickField({ value, onPress, ...label }: Props): ReactElement {
  const shown = value || t('chooseFromList');
  return (
    <Labelled {...label}>
      <Tappable
        role="button"
        aria-label={`${label.label}: ${shown}`}
        onPress={onPress}
        className={`min-h-12 flex-row items-center gap-2 rounded-field border bg-field px-4 py-2 active:opacity-60 ${label.error ? 'border-danger' : 'border-edge'}`}
      >
        <Text tone={value ? 'ink' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Tappable>
    </Labelled>
  );
}
