import type { EventDetail, RepairEvent } from '@repair-shop/core';
import { memo, type ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { useRecord, useShop, useShopState } from '../../../data/records';
import { useEditing } from '../../../hooks/useEditing';
import { useFormat } from '../../../hooks/useFormat';
import { fieldLabel, valueText } from '../../../i18n/fields';
import { isolated, joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import PhotoStrip from '../photos/PhotoStrip';
import NoteSheet from '../sheets/NoteSheet';
import { eventHeadline } from './event-text';

const DOTS: Partial<Record<RepairEvent['kind'], string>> = { status: 'bg-primary', hold: 'bg-warn-edge' };

function EditedFields({ changes }: { changes: NonNullable<EventDetail['changes']> }): ReactElement {
  const shop = useShop();
  const text = useShopState(({ tables }) =>
    changes
      .map(({ field, from, to }) =>
        from === to
          ? fieldLabel(field)
          : t('changedFrom', {
              field: fieldLabel(field),
              from: valueText(field, from, tables, shop),
              to: valueText(field, to, tables, shop),
            }),
      )
      .join('\n'),
  );
  return <Text size="secondary">{text}</Text>;
}

const Entry = memo(function Entry({ event, isLast }: { event: RepairEvent; isLast: boolean }): ReactElement {
  const author = useRecord('member', event.byMemberId);
  const { money, moment } = useFormat();
  const { kind, detail } = event;
  return (
    <Box className="flex-row gap-3">
      <Box className="items-center pt-1.5">
        <Box className={`h-2.5 w-2.5 rounded-full ${DOTS[kind] ?? 'bg-edge'}`} />
        {!isLast && <Box className="mt-1 w-px flex-1 bg-line" />}
      </Box>
      <Box className="flex-1 pb-3">
        <Text size="secondary" weight={kind === 'status' ? 'bold' : 'medium'}>
          {eventHeadline(event, money)}
        </Text>
        {event.note ? <Text size="secondary">{isolated(event.note)}</Text> : null}
        {detail?.changes && <EditedFields changes={detail.changes} />}
        {kind === 'photo' && detail?.verb === 'added' && (
          <PhotoStrip repairId={event.repairId} photoId={detail.refId} />
        )}
        <Text size="caption" tone="muted">
          {joined(author?.name, moment(event.at))}
        </Text>
      </Box>
    </Box>
  );
});

export default function Timeline({ repairId, events }: { repairId: string; events: RepairEvent[] }): ReactElement {
  const { edit } = useEditing();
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
      <Box className="mt-1">
        {events.map((event, index) => <Entry key={event.id} event={event} isLast={index === 0} />).reverse()}
      </Box>
    </Card>
  );
}
