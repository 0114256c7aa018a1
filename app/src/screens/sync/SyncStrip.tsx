import type { ReactElement } from 'react';
import Icon from '../../components/Icon';
import { FILLS } from '../../components/Pill';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { go } from '../../navigation/go';
import { useSyncStatus } from './useSyncStatus';

export default function SyncStrip(): ReactElement | null {
  const { text, tone, icon } = useSyncStatus();
  if (!text) return null;
  return (
    <Tappable
      role="button"
      onPress={() => go('Unsent')}
      className={`min-h-11 flex-row items-center gap-2 px-4 py-1 active:opacity-60 ${FILLS[tone]}`}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Text size="secondary" tone={tone} className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Tappable>
  );
}
