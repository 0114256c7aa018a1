import type { RepairEvent } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSync } from '../../../../context/ShopContext';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useShop, useTable } from '../../../data/records';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n';
import { fieldLabel, valueText } from '../../../i18n/fields';
import { isolated, joined } from '../../../i18n/format';
import { useEditing } from '../../../hooks/useEditing';
import NoteSheet from '../sheets/NoteSheet';

function headline(
  { kind, status, detail, amountCents, answer }: RepairEvent,
  money: (cents: number) => string,
): string {
  const amount = amountCents !== null && money(amountCents);
  if (kind === 'status') return t(`status.${status}`);
  if (kind === 'quote') return joined(t(answer ? `quote.${answer}` : 'event.quote'), amount);
  if (kind === 'finding')
    return joined(
      t(detail?.verb === 'added' ? 'event.finding' : 'event.findingChanged'),
      detail?.area && t(`area.${detail.area}`),
      detail?.outcome && t(`outcome.${detail.outcome}`),
    );
  if (kind === 'part' || kind === 'amount')
    return joined(t(`verb.${detail?.verb ?? 'changed'}`), amount, detail?.name && `${detail.name} × ${detail.qty}`);
  return t(`event.${kind}`);
}

export default function Timeline({ repairId, events }: { repairId: string; events: RepairEvent[] }): ReactElement {
  const [{ replica }, shop, members, { edit }, { money, moment }] = [
    useSync(),
    useShop(),
    useTable('member'),
    useEditing(),
    useFormat(),
  ];
  const { tables } = replica.store.getState();
  return (
    <Card
      title={t('timeline')}
      action={
        <Button
          small
          look="quiet"
          icon="add"
          label={t('addNote')}
          onPress={() => edit(<NoteSheet repairId={repairId} />)}
        />
      }
    >
      <View className="mt-1">
        {[...events].reverse().map((event, index) => (
          <View key={event.id} className="flex-row gap-3">
            <View className="items-center pt-1.5">
              <View className={`h-2.5 w-2.5 rounded-full ${event.kind === 'status' ? 'bg-primary' : 'bg-edge'}`} />
              {index < events.length - 1 && <View className="mt-1 w-px flex-1 bg-line" />}
            </View>
            <View className="flex-1 pb-3">
              <Text size="secondary" weight={event.kind === 'status' ? 'bold' : 'medium'}>
                {headline(event, money)}
              </Text>
              {event.note ? <Text size="secondary">{isolated(event.note)}</Text> : null}
              {event.detail?.changes?.map(({ field, from, to }) => (
                <Text key={field} size="secondary">
                  {from === to
                    ? fieldLabel(field)
                    : t('changedFrom', {
                        field: fieldLabel(field),
                        from: valueText(field, from, tables, shop),
                        to: valueText(field, to, tables, shop),
                      })}
                </Text>
              ))}
              <Text size="caption" tone="muted">
                {joined(members.get(event.byMemberId)?.name, moment(event.at))}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}
