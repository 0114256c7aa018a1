import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { useRecord } from '../../../data/records';
import { isolated, joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';

/** Who the phone goes to, where it is, and what goes with it. */
export default function HandoverFacts({ repair }: { repair: Repair }): ReactElement {
  const customer = useRecord('customer', repair.customerId);
  const technician = useRecord('member', repair.technicianId);
  return (
    <>
      <Row
        flush
        icon="person-outline"
        title={customer?.name ?? ''}
        detail={joined(
          repair.shelf && t('onShelf', { shelf: isolated(repair.shelf) }),
          technician && t('workedBy', { name: isolated(technician.name) }),
        )}
        trailing={repair.unrepaired && <Pill label={t('notRepaired')} tone="danger" />}
      />
      {repair.leftWith ? (
        <Banner tone="primary" text={t('handBackWith', { things: isolated(repair.leftWith) })} />
      ) : null}
    </>
  );
}
