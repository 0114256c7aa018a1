import type { EditableType } from '@repair-shop/core';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useMe, useRecord, useRecords, useShop, useShopState, useTable } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { go } from '../../navigation/go';
import { concerns } from './concerns';
import { lossesIn, type Loss } from './losses';
import LossNotice from './LossNotice';
import Notice from './Notice';
import RefusalNotice from './RefusalNotice';
import { useWriteFigures } from './useWriteFigures';
import { writeFigures, writeTitle } from './write-text';

/** Of each kind of notice. The rest are under Unsent, so that the record itself stays in view. */
const MOST_SHOWN = 3;

interface Props {
  type: EditableType | 'sale';
  id: string;
}

/** An order answers for its findings too, and Settings for the team. */
function useLossesOf({ type, id }: Props): Loss[] {
  const me = useMe();
  const record = useRecord(type, id);
  const findings = useRecords('repairFinding', { repairId: id });
  const members = useTable('member');
  return [
    ...(type !== 'sale' && record && 'edits' in record ? lossesIn(type, [record], me.id) : []),
    ...lossesIn('repairFinding', findings, me.id),
    ...(type === 'shop' ? lossesIn('member', members.values(), me.id) : []),
  ];
}

function WaitingLine({ write }: { write: QueuedWrite }): ReactElement {
  return <Text size="secondary">{joined(writeTitle(write), useWriteFigures(write))}</Text>;
}

/** What the server lacks of a record, and what a conflict cost it. It draws nothing when all is well. */
function RecordNotices({ type, id }: Props): ReactElement | null {
  const { currency } = useShop();
  const losses = useLossesOf({ type, id });
  const { tables, waiting, refused, held, connection, paused } = useShopState((state) => state);
  const isBehind = connection === 'offline' || paused !== null;
  const own = useMemo(
    () => [...refused, ...waiting].filter((write) => concerns(write, type, id, tables)),
    [refused, waiting, type, id, tables],
  );
  const refusals = own.filter(({ problems }) => problems);
  const unsent = own.filter(({ key, problems }) => !problems && (isBehind || held.has(key)));
  if (refusals.length + unsent.length + losses.length === 0) return null;

  const rank = (write: QueuedWrite): number => (writeFigures(write, tables, currency) ? 1 : 0);
  const worthShowing = new Set([...unsent].sort((a, b) => rank(a) - rank(b)).slice(-MOST_SHOWN));
  const hiddenCount = unsent.length - worthShowing.size + Math.max(0, refusals.length - MOST_SHOWN);
  return (
    <View className="gap-2">
      {refusals.slice(0, MOST_SHOWN).map((write) => (
        <RefusalNotice key={write.key} write={write} named={type !== 'repair'} />
      ))}
      {losses.map((loss) => (
        <LossNotice key={loss.id} loss={loss} named={loss.type === 'member'} />
      ))}
      {unsent.length > 0 && (
        <Notice tone="muted" icon="cloud-upload-outline" title={t('notSentYet')}>
          {unsent.map((write) => worthShowing.has(write) && <WaitingLine key={write.key} write={write} />)}
        </Notice>
      )}
      {hiddenCount > 0 && (
        <Button small look="quiet" label={t('moreUnsent', { count: hiddenCount })} onPress={() => go('Unsent')} />
      )}
    </View>
  );
}

export default memo(RecordNotices);
