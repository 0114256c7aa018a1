import { partsToAskAbout, type Repair, type RepairStatus } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import LoadState from '../../../components/LoadState';
import Sheet from '../../../components/Sheet';
import { useRecord } from '../../../data/records';
import { useBundle } from '../../../data/remote';
import { t } from '../../../i18n/index';
import PriceSheet from '../money/PriceSheet';
import { useWork } from '../order-records';
import DeliverSheet from '../sheets/DeliverSheet';
import CancelSheet from './CancelSheet';
import ReadySheet from './ReadySheet';
import StageSheet from './StageSheet';
import WaitSheet from './WaitSheet';

/** A part of a declined finding is asked about before anything is charged. */
function Delivery({ repair }: { repair: Repair }): ReactElement {
  const { findings, parts } = useWork(repair.id);
  const [asks, setAsks] = useState(() => partsToAskAbout(parts, findings).length > 0);
  return asks ? <PriceSheet repair={repair} onSaved={() => setAsks(false)} /> : <DeliverSheet repair={repair} />;
}

/** The second tap of a move, since none can be undone. */
export default function MoveSheet({ id, to }: { id: string; to: RepairStatus }): ReactElement {
  const bundle = useBundle('repair', id);
  const repair = useRecord('repair', id);
  if (!repair || bundle.status !== 'ready')
    return (
      <Sheet title={t(`move.${to}`)}>
        <LoadState {...bundle} />
      </Sheet>
    );
  if (to === 'waiting_parts') return <WaitSheet repair={repair} />;
  if (to === 'ready') return <ReadySheet repair={repair} />;
  if (to === 'delivered') return <Delivery repair={repair} />;
  if (to === 'cancelled') return <CancelSheet repair={repair} />;
  return <StageSheet repair={repair} to={to} />;
}
