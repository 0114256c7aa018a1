import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Icon from '../../components/Icon';
import { FILLS } from '../../components/Pill';
import Text from '../../components/Text';
import { useShopState } from '../../data/records';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { go } from '../../navigation/go';

/** A few writes on a good connection are gone before anyone could read of them. */
const WORTH_SHOWING = 5;

export default function SyncStrip(): ReactElement | null {
  const offline = useShopState((state) => state.connection === 'offline');
  const paused = useShopState((state) => state.paused !== null);
  const waiting = useShopState((state) => state.waiting.length);
  const refused = useShopState((state) => state.refused.length);
  const sent = useShopState((state) => state.sent);
  const sending = !offline && !paused && waiting > 0 && sent + waiting >= WORTH_SHOWING && !refused;
  if (!offline && !refused && !sending && !(paused && waiting)) return null;
  const text = sending
    ? t('sendingProgress', { sent, total: sent + waiting })
    : joined(
        offline && t('offline'),
        waiting > 0 && t('waitingCount', { count: waiting }),
        refused > 0 && t('attentionCount', { count: refused }),
      );
  const tone = refused ? 'danger' : 'muted';
  return (
    <Pressable
      role="button"
      onPress={() => go('Unsent')}
      className={`min-h-11 flex-row items-center gap-2 px-4 active:opacity-60 ${FILLS[tone]}`}
    >
      <Icon
        name={refused ? 'alert-circle-outline' : offline ? 'cloud-offline-outline' : 'cloud-upload-outline'}
        size={18}
        tone={tone}
      />
      <Text size="secondary" tone={tone} className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Pressable>
  );
}
