import { isOpen, partCharge, partCost, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useEditing } from '../../../hooks/useEditing';
import { useFormat } from '../../../hooks/useFormat';
import { latin } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { useWants, useWork } from '../order-records';
import PartSheet from '../parts/PartSheet';
import AddPartSheet from '../sheets/AddPartSheet';
import WantRow from '../wanted/WantRow';

/** The parts that went in, then those still wanted. */
export default function PartsCard({ repair }: { repair: Repair }): ReactElement | null {
  const { parts } = useWork(repair.id);
  const wants = useWants(repair.id);
  const { edit } = useEditing();
  const { money } = useFormat();
  const open = isOpen(repair);
  if (!open && parts.length === 0) return null;
  return (
    <Card
      title={t('parts')}
      action={
        open && (
          <Button
            small
            look="quiet"
            icon="add"
            label={t('action.addPart')}
            onPress={() => edit(<AddPartSheet repair={repair} />)}
          />
        )
      }
    >
      {parts.length + wants.length === 0 && (
        <Text size="secondary" tone="muted">
          {t('noParts')}
        </Text>
      )}
      {parts.map((part) => (
        <Row
          key={part.id}
          flush
          title={part.name}
          detail={latin(`${part.qty} × ${money(part.unitPriceCents)}`)}
          value={money(partCharge(part))}
          valueNote={t('costOf', { amount: money(partCost(part)) })}
          onPress={open ? () => edit(<PartSheet repair={repair} part={part} />) : undefined}
        >
          {part.damaged && <Pill label={t('damaged')} tone="danger" />}
        </Row>
      ))}
      {wants.map((want) => (
        <WantRow key={want.id} want={want} />
      ))}
    </Card>
  );
}
