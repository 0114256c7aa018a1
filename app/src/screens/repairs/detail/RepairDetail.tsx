import { nextMove, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Later from '../../../components/Later';
import LoadingPage from '../../../components/LoadingPage';
import Page from '../../../components/Page';
import QrPicture from '../../../components/QrPicture';
import { openSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { useRecord, useRecords } from '../../../data/records';
import { useBundle } from '../../../data/remote';
import { useEditing } from '../../../hooks/useEditing';
import { joined, latin, orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import type { ScreenProps } from '../../../navigation/types';
import { qrText } from '../../../slips/content';
import RecordNotices from '../../sync/RecordNotices';
import DeviceHistory from '../DeviceHistory';
import MoveSheet from '../moves/MoveSheet';
import OtherMoves from '../moves/OtherMoves';
import { useStuckDelivery } from '../order-records';
import AddPhotoSheet from '../photos/AddPhotoSheet';
import EditRepairSheet from '../sheets/EditRepairSheet';
import PrintSheet from '../sheets/PrintSheet';
import WhatsAppSheet from '../sheets/WhatsAppSheet';
import WarrantyCard from '../WarrantyCard';
import DeviceCard from './DeviceCard';
import FindingsCard from './FindingsCard';
import PartsCard from './PartsCard';
import StageCard from './StageCard';
import SummaryCard from './SummaryCard';
import Timeline from './Timeline';
import TotalsCard from './TotalsCard';

const QR_SIZE = 96;

export default function RepairDetail({ route }: ScreenProps<'RepairDetail'>): ReactElement {
  const { id } = route.params;
  const bundle = useBundle('repair', id);
  const repair = useRecord('repair', id);
  return repair && bundle.status === 'ready' ? (
    <Order repair={repair} />
  ) : (
    <LoadingPage title={t('tab.Repairs')} {...bundle} />
  );
}

function Order({ repair }: { repair: Repair }): ReactElement {
  const { id } = repair;
  const events = useRecords('repairEvent', { repairId: id });
  const stuckDelivery = useStuckDelivery(repair);
  const { edit } = useEditing();
  const next = stuckDelivery ? null : nextMove(repair);
  const printButton = (kind: 'intake' | 'delivery'): ReactElement => (
    <Button
      look="outlined"
      icon="print-outline"
      label={t(`print.${kind}`)}
      onPress={() => openSheet(<PrintSheet id={id} kind={kind} />)}
    />
  );
  const actions = (
    <>
      <IconButton
        icon="camera-outline"
        label={t('action.addPhoto')}
        onPress={() => edit(<AddPhotoSheet repairId={id} />)}
      />
      {next && (
        <IconButton
          icon="create-outline"
          label={t('action.editRepair')}
          onPress={() => edit(<EditRepairSheet repair={repair} />)}
        />
      )}
    </>
  );
  const footer = next && (
    <Box className="flex-row items-center gap-2">
      <Box className="flex-1">
        <Button label={t(`move.${next}`)} onPress={() => edit(<MoveSheet id={id} to={next} />)} />
      </Box>
      <IconButton
        look="tinted"
        icon="ellipsis-horizontal"
        label={t('otherMoves')}
        onPress={() => edit(<OtherMoves repair={repair} />)}
      />
    </Box>
  );
  return (
    <Page title={orderTitle(repair)} footer={footer} actions={actions}>
      <RecordNotices type="repair" id={id} />
      <StageCard repair={repair} events={events} stuckDelivery={stuckDelivery} />
      <SummaryCard repair={repair} events={events} />
      <Later atFirst>
        {(repair.comebackOf !== null || repair.status === 'delivered') && <WarrantyCard repair={repair} />}
        <FindingsCard repair={repair} />
        <PartsCard repair={repair} />
        <TotalsCard repair={repair} />
      </Later>
      <Later>
        <DeviceCard repair={repair} />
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
        <Box className="items-center gap-2 py-2">
          <Box role="img" aria-label={t('qrCode')} style={{ height: QR_SIZE }}>
            <QrPicture value={qrText(repair)} size={QR_SIZE} />
          </Box>
          <Text size="secondary" tone="muted" centered>
            {joined(t('reference'), latin(repair.reference))}
          </Text>
        </Box>
      </Later>
    </Page>
  );
}
