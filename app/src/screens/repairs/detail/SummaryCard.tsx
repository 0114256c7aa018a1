import { likelyBalance, quoteState, type Repair, type RepairEvent } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import Line from '../../../components/Line';
import LoadState from '../../../components/LoadState';
import Row from '../../../components/Row';
import { openSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { useLeftOutPhotos } from '../../../data/photos/hooks';
import { useRecord } from '../../../data/records';
import { useFormat } from '../../../hooks/useFormat';
import { isolated, joined, phoneText } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { go } from '../../../navigation/go';
import BalanceLine from '../money/BalanceLine';
import { useDebt, useStuckDelivery } from '../order-records';
import { shortFault } from '../order-text';
import PhotoStrip from '../photos/PhotoStrip';
import WhatsAppSheet from '../sheets/WhatsAppSheet';
import Passcode from './Passcode';
import QuoteStanding from './QuoteStanding';

function latestNote({ waitingFor }: Repair, events: RepairEvent[]): RepairEvent | undefined {
  return events.findLast(
    ({ kind, note }) => note && note !== waitingFor && ['note', 'contact', 'status'].includes(kind),
  );
}

function LatestNote({ event }: { event: RepairEvent }): ReactElement {
  const author = useRecord('member', event.byMemberId);
  const { moment } = useFormat();
  return (
    <Box role="group" aria-label={t('latestNote')} className="rounded-tile bg-field px-3 py-2">
      <Text size="secondary" numberOfLines={2}>
        {isolated(event.note)}
      </Text>
      <Text size="caption" tone="muted">
        {joined(author?.name, moment(event.at))}
      </Text>
    </Box>
  );
}

/** Whose phone it is, what is wrong with it and where its money stands. */
export default function SummaryCard({ repair, events }: { repair: Repair; events: RepairEvent[] }): ReactElement {
  const customer = useRecord('customer', repair.customerId);
  const debt = useDebt(repair.id);
  const isHandedOver = useStuckDelivery(repair) !== undefined;
  const quote = quoteState(repair);
  const note = latestNote(repair, events);
  const leftOutPhotos = useLeftOutPhotos(repair.id);
  return (
    <Card>
      <Box className="-mt-2 border-b border-line pb-1">
        <Row
          flush
          title={customer?.name ?? ''}
          detail={customer?.phone ? phoneText(customer.phone) : undefined}
          onPress={() => go('CustomerDetail', { id: repair.customerId })}
          trailing={
            <IconButton
              look="tinted"
              icon="logo-whatsapp"
              label={t('sendWhatsApp')}
              onPress={() => openSheet(<WhatsAppSheet repair={repair} />)}
            />
          }
        />
      </Box>
      <Line label={t('field.reportedFault')} value={isolated(shortFault(repair))} />
      {quote && <QuoteStanding repair={repair} quote={quote} />}
      {!isHandedOver && <BalanceLine {...likelyBalance(repair, debt)} />}
      {note && <LatestNote event={note} />}
      {repair.hasPasscode && <Passcode key={repair.updatedAt} repairId={repair.id} />}
      <PhotoStrip repairId={repair.id} />
      <LoadState {...leftOutPhotos} unreachableText={t('photo.noneFetched')} />
    </Card>
  );
}
