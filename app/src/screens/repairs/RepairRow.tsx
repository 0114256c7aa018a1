import { isLate, likelyNext, msInStage } from '@repair-shop/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import type { Listed } from '../../data/lists';
import { useRecord, useShop } from '../../data/records';
import { orderCode } from '../../data/sync/subject';
import { t } from '../../i18n';
import { formatDay, formatSpan, isolated, joined, orderTitle } from '../../i18n/format';
import { go } from '../../navigation/go';
import MoveSheet from './sheets/MoveSheet';
import StatusPill from './StatusPill';

interface Props {
  repair: Listed<'repair'>;
  now: string;
  /** Without it, the row has no button to move the order on. */
  edit?: (sheet: ReactElement) => void;
  flush?: boolean;
}

function RepairRow({ repair, now, edit, flush }: Props): ReactElement {
  const customer = useRecord('customer', repair.customerId);
  const late = isLate(repair, now, useShop().timeZone);
  const next = likelyNext(repair.status);
  const advance = edit && next && (
    <IconButton
      look="tinted"
      icon="arrow-forward"
      label={`${t(`move.${next}`)} ${orderCode(repair)}`}
      onPress={() => edit(<MoveSheet id={repair.id} to={next} />)}
    />
  );
  return (
    <Row
      flush={flush}
      title={orderTitle(repair)}
      detail={isolated(customer?.name ?? repair.customerName ?? '')}
      trailing={advance}
      onPress={() => go('RepairDetail', { id: repair.id })}
    >
      <View className="mt-0.5 flex-row items-center gap-1.5">
        <StatusPill status={repair.status} />
        {late && <Pill label={t('late')} tone="danger" />}
        <Text size="caption" tone="muted" numberOfLines={1} className="shrink">
          {repair.closedDay
            ? formatDay(repair.closedDay)
            : joined(formatSpan(msInStage(repair, now)), repair.waitingFor)}
        </Text>
      </View>
    </Row>
  );
}

export default memo(RepairRow);
