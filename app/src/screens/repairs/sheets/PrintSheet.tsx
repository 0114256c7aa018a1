import type { ReactElement } from 'react';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { showNotice } from '../../../components/Toasts';
import { useLogo } from '../../../data/logo';
import { useRecord, useRecords, useShop } from '../../../data/records';
import { remember, useSession } from '../../../data/session';
import { sharePdf, print } from '../../../device/printing';
import { t } from '../../../i18n';
import { orderTitle } from '../../../i18n/format';
import type { SlipKind } from '../../../slips/content';
import { slipPage } from '../../../slips/page';

const PAPERS = ['roll', 'a4'] as const;

export default function PrintSheet({ id, kind }: { id: string; kind: SlipKind }): ReactElement {
  const [shop, logo, repair] = [useShop(), useLogo(), useRecord('repair', id)];
  const customer = useRecord('customer', repair?.customerId);
  const [findings, parts, [debt]] = [
    useRecords('repairFinding', { repairId: id }),
    useRecords('repairPart', { repairId: id }),
    useRecords('debt', { sourceId: id }),
  ];
  const paper = useSession((state) => state.device.paper);
  const output = (send: typeof print): void => {
    if (repair)
      slipPage(kind, { shop, logo, repair, customer, findings, parts, debt }, paper)
        .then(send)
        .catch(() => showNotice(t('printFailed')));
  };
  const footer = (
    <>
      <Button icon="print-outline" label={t('print')} disabled={!repair} onPress={() => output(print)} />
      <Button
        look="outlined"
        icon="share-outline"
        label={t('sharePdf')}
        disabled={!repair}
        onPress={() => output(sharePdf)}
      />
    </>
  );
  return (
    <Sheet title={t(`slip.${kind}`)} footer={footer}>
      {repair && <Text tone="muted">{orderTitle(repair)}</Text>}
      <Choices
        label={t('paper')}
        options={PAPERS}
        value={paper}
        labelOf={(name) => t(`paper.${name}`)}
        onChange={(chosen) => void remember({ paper: chosen })}
      />
    </Sheet>
  );
}
