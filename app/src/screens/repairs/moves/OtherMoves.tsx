import { allowedMoves, nextMove, OPEN_STAGES, type OpenStage, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import type { IconName } from '../../../components/Icon';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { replaceSheet } from '../../../components/sheets';
import { useIsOwner } from '../../../data/records';
import { t } from '../../../i18n/index';
import type { Tone } from '../../../theme/index';
import CancelSheet from './CancelSheet';
import HoldSheet from './HoldSheet';
import MoveSheet from './MoveSheet';
import ResumeSheet from './ResumeSheet';
import UnrepairedSheet from './UnrepairedSheet';

const STAGE_ICONS: Record<OpenStage, IconName> = {
  received: 'download-outline',
  diagnosing: 'search-outline',
  waiting_parts: 'cube-outline',
  repairing: 'construct-outline',
  ready: 'checkmark-circle-outline',
};

function moveRow(icon: IconName, title: string, sheet: ReactElement, tone?: Tone): ReactElement {
  return <Row key={title} flush icon={icon} tone={tone} title={title} onPress={() => replaceSheet(sheet)} />;
}

export default function OtherMoves({ repair }: { repair: Repair }): ReactElement {
  const isOwner = useIsOwner();
  const skips = OPEN_STAGES.filter((to) => allowedMoves(repair.status).includes(to) && to !== nextMove(repair));
  return (
    <Sheet title={t('otherMoves')}>
      <Box>
        {skips.map((to) => moveRow(STAGE_ICONS[to], t(`move.${to}`), <MoveSheet id={repair.id} to={to} />))}
        {moveRow('pause-outline', t(repair.hold ? 'changeHold' : 'action.holdRepair'), <HoldSheet repair={repair} />)}
        {repair.unrepaired
          ? moveRow('construct-outline', t('action.resumeRepair'), <ResumeSheet repair={repair} />)
          : moveRow('arrow-undo-outline', t('action.returnUnrepaired'), <UnrepairedSheet repair={repair} />)}
        {isOwner &&
          repair.status === 'ready' &&
          moveRow('archive-outline', t('closeAbandoned'), <CancelSheet repair={repair} abandoned />, 'danger')}
        {moveRow('close-circle-outline', t('move.cancelled'), <MoveSheet id={repair.id} to="cancelled" />, 'danger')}
      </Box>
    </Sheet>
  );
}
