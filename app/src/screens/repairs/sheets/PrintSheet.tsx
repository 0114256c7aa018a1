import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { showNotice } from '../../../components/Toasts';
import { useLogo } from '../../../data/logo';
import { useRecord, useRecords, useShop } from '../../../data/records';
import { remember, useSession } from '../../../data/session';
import { print, sharePdf } from '../../../device/printing';
import { useEditing } from '../../../hooks/useEditing';
import { t } from '../../../i18n';
import { orderTitle } from '../../../i18n/format';
import type { SlipKind } from '../../../slips/content';
import type { SlipFacts } from '../../../slips/facts';
import { labelPage } from '../../../slips/label';
import { slipPage } from '../../../slips/page';

const PAPERS = ['roll', 'a4'] as const;

function useSlipFacts(repairId: string): SlipFacts | undefined {
  const shop = useShop();
  const logo = useLogo();
  const repair = useRecord('repair', repairId);
  const customer = useRecord('customer', repair?.customerId);
  const findings = useRecords('repairFinding', { repairId });
  const parts = useRecords('repairPart', { repairId });
  const payments = useRecords('payment', { targetId: repairId });
  const [debt] = useRecords('debt', { sourceId: repairId });
  return repair && { shop, logo, repair, customer, findings, parts, payments, debt };
}

interface Props {
  id: string;
  kind: SlipKind | 'label';
  /** Straight after an intake, when the customer may have brought more than one phone. */
  offersAnother?: boolean;
}

export default function PrintSheet({ id, kind, offersAnother }: Props): ReactElement {
  const facts = useSlipFacts(id);
  const paper = useSession((state) => state.device.paper);
  const { start } = useEditing();
  const output = (send: typeof print, what = kind): void => {
    if (!facts) return;
    const page = what === 'label' ? labelPage(facts) : slipPage(what, facts, paper);
    page.then(send).catch(() => showNotice(t('printFailed')));
  };
  const footer = facts && (
    <>
      <Button icon="print-outline" label={t('print')} onPress={() => output(print)} />
      <Box className="flex-row gap-2">
        {kind === 'intake' && (
          <Box className="flex-1">
            <Button
              small
              look="outlined"
              icon="pricetag-outline"
              label={t('print.label')}
              onPress={() => output(print, 'label')}
            />
          </Box>
        )}
        <Box className="flex-1">
          <Button small look="outlined" icon="share-outline" label={t('sharePdf')} onPress={() => output(sharePdf)} />
        </Box>
      </Box>
      {offersAnother && (
        <Button
          small
          look="quiet"
          icon="add"
          label={t('intake.another')}
          onPress={() => start('NewRepair', { customerId: facts.repair.customerId })}
        />
      )}
    </>
  );
  return (
    <Sheet title={t(`slip.${kind}`)} footer={footer}>
      {facts && <Text tone="muted">{orderTitle(facts.repair)}</Text>}
      {kind === 'label' ? (
        <Text tone="muted">{t('paper.label')}</Text>
      ) : (
        <Choices
          label={t('paper')}
          options={PAPERS}
          value={paper}
          labelOf={(name) => t(`paper.${name}`)}
          onChange={(chosen) => void remember({ paper: chosen })}
        />
      )}
    </Sheet>
  );
}
