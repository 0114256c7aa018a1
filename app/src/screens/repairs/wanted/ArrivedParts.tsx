import type { Repair, WantedPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { useRecord } from '../../../data/records';
import { newId } from '../../../device/ids';
import { t } from '../../../i18n/index';
import StageNotice from '../detail/StageNotice';
import { useWants } from '../order-records';
import { useTapWrite } from '../useTapWrite';
import { countedName } from './want-text';

/** Each wanted part that is now in stock, to fit in one tap. Fitting the last one ends a hold for parts. */
export default function ArrivedParts({ repair }: { repair: Repair }): ReactElement[] {
  const wants = useWants(repair.id);
  const endsHold = repair.hold === 'parts' && wants.length === 1 && repair.status !== 'ready';
  return wants
    .filter(({ arrivedAt }) => arrivedAt)
    .map((want) => <ArrivedPart key={want.id} want={want} endsHold={endsHold} />);
}

function ArrivedPart({ want, endsHold }: { want: WantedPart; endsHold: boolean }): ReactElement {
  const { repairId, itemId, qty } = want;
  const unitPriceCents = useRecord('item', itemId)?.priceCents;
  const write = useTapWrite();
  const fit = (): void =>
    write(
      { action: 'addPart', input: { repairId, id: newId(), itemId, qty, unitPriceCents } },
      endsHold && { action: 'liftHold', input: { repairId } },
    );
  return (
    <StageNotice
      icon="cube-outline"
      tone="success"
      title={t('want.arrived')}
      detail={countedName(want)}
      action={t('fitPart')}
      onAction={fit}
    />
  );
}
