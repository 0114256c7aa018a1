import { allowedMoves, likelyNext, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import deferred from '../../../components/deferred';
import IconButton from '../../../components/IconButton';
import Later from '../../../components/Later';
import Page from '../../../components/Page';
import Sheet from '../../../components/Sheet';
import { openSheet, replaceSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { useRecord, useRecords } from '../../../data/records';
import { useBundle } from '../../../data/remote';
import { t } from '../../../i18n';
import { joined, latin, orderTitle } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/types';
import { qrText, type SlipKind } from '../../../slips/content';
import { useEditing } from '../../../hooks/useEditing';
import LoadingPage from '../../../components/LoadingPage';
import DeviceHistory from '../DeviceHistory';
import EditRepairSheet from '../sheets/EditRepairSheet';
import MoveSheet from '../sheets/MoveSheet';
import PrintSheet from '../sheets/PrintSheet';
import WhatsAppSheet from '../sheets/WhatsAppSheet';
import IntakeCard from './IntakeCard';
import StageTracker from './StageTracker';
import Timeline from './Timeline';
import TotalsCard from './TotalsCard';
import WorkCards from './WorkCards';

const QrPicture = deferred(() => import('../../../components/QrPicture'));
const QR_SIZE = 96;

function OtherMoves({ repair }: { repair: Repair }): ReactElement {
  const buttons = allowedMoves(repair.status)
    .filter((to) => to !== likelyNext(repair.status))
    .map((to) => (
      <Button
        key={to}
        look={to === 'cancelled' ? 'quietDanger' : 'outlined'}
        label={t(`move.${to}`)}
        onPress={() => replaceSheet(<MoveSheet id={repair.id} to={to} />)}
      />
    ));
  return <Sheet title={t('otherMoves')} footer={buttons} />;
}

export default function RepairDetail({
  route: {
    params: { id },
  },
}: ScreenProps<'RepairDetail'>): ReactElement {
  const [whole, repair, events, { edit }] = [
    useBundle('repair', id),
    useRecord('repair', id),
    useRecords('repairEvent', { repairId: id }),
    useEditing(),
  ];
  if (!repair || whole.status !== 'ready') return <LoadingPage title={t('tab.Repairs')} {...whole} />;
  const next = likelyNext(repair.status);
  const printButton = (kind: SlipKind): ReactElement => (
    <Button
      look="outlined"
      icon="print-outline"
      label={t(`print.${kind}`)}
      onPress={() => openSheet(<PrintSheet id={id} kind={kind} />)}
    />
  );
  const footer = next && (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Button label={t(`move.${next}`)} onPress={() => edit(<MoveSheet id={id} to={next} />)} />
      </View>
      <IconButton
        look="tinted"
        icon="ellipsis-horizontal"
        label={t('otherMoves')}
        onPress={() => edit(<OtherMoves repair={repair} />)}
      />
    </View>
  );
  return (
    <Page
      title={orderTitle(repair)}
      footer={footer}
      actions={
        next && (
          <IconButton
            icon="create-outline"
            label={t('action.editRepair')}
            onPress={() => edit(<EditRepairSheet repair={repair} />)}
          />
        )
      }
    >
      <StageTracker repair={repair} events={events} />
      <Later atFirst>
        <IntakeCard repair={repair} />
        <WorkCards repair={repair} />
        <TotalsCard repair={repair} />
      </Later>
      <Later>
        <Button
          look="outlined"
          icon="logo-whatsapp"
          label={t('sendWhatsApp')}
          onPress={() => openSheet(<WhatsAppSheet repair={repair} />)}
        />
        {printButton('intake')}
        {repair.status === 'delivered' && printButton('delivery')}
        <Timeline repairId={id} events={events} />
        {repair.imei && <DeviceHistory imei={repair.imei} except={id} />}
        <View className="items-center gap-2 py-2">
          <View role="img" aria-label={t('qrCode')} style={{ height: QR_SIZE }}>
            <QrPicture value={qrText(repair)} size={QR_SIZE} />
          </View>
          <Text size="secondary" tone="muted" centered>
            {joined(t('reference'), latin(repair.reference))}
          </Text>
        </View>
      </Later>
    </Page>
  );
}
