import type { EditableType } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useShopState } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { t } from '../../i18n';
import { go } from '../../navigation/go';
import { concerns } from './concerns';
import LossNotice from './LossNotice';
import Notice from './Notice';
import RefusalNotice from './RefusalNotice';
import RestoreNotice from './RestoreNotice';
import { useLossesOf } from './useLosses';
import { useWriteFigures } from './useWriteFigures';
import { movesMoney, writeTitle } from './write-text';

/** Of each kind of notice. The rest are under Unsent, so that the record itself stays in view. */
const MOST_SHOWN = 3;

interface Props {
  type: EditableType | 'sale';
  id: string;
}

function WriteLine({ write }: { write: QueuedWrite }): ReactElement {
  const figures = useWriteFigures(write);
  return <Text size="secondary">{figures ? `${writeTitle(write)} · ${figures}` : writeTitle(write)}</Text>;
}

/** Money first, and then the latest; in the order they were made. */
function mostTelling(writes: QueuedWrite[]): QueuedWrite[] {
  const chosen = [...writes.filter((write) => !movesMoney(write)), ...writes.filter(movesMoney)].slice(-MOST_SHOWN);
  return writes.filter((write) => chosen.includes(write));
}

/** What the server lacks of a record, and what a conflict cost it. It draws nothing when all is well. */
export default function RecordNotices({ type, id }: Props): ReactElement | null {
  const isOwn = (write: QueuedWrite): boolean => concerns(write, type, id);
  const losses = useLossesOf(type, id);
  const refused = useShopState((state) => state.refused).filter(isOwn);
  const lost = useShopState((state) => state.lost).filter(isOwn);
  // Offline it comes with the save, and does not push the page down under a thumb some seconds later.
  const unsent = useShopState((state) => (state.connection === 'offline' ? state.waiting : state.unsent)).filter(isOwn);
  if (refused.length + lost.length + unsent.length + losses.length === 0) return null;

  const lines = (writes: QueuedWrite[]): ReactElement[] =>
    mostTelling(writes).map((write) => <WriteLine key={write.key} write={write} />);
  const hiddenCount = [refused, lost, unsent].flatMap((writes) => writes.slice(MOST_SHOWN)).length;
  return (
    <Box className="gap-2">
      {lost.length > 0 && <RestoreNotice>{lines(lost)}</RestoreNotice>}
      {refused.slice(0, MOST_SHOWN).map((write) => (
        <RefusalNotice key={write.key} write={write} named={type !== 'repair'} />
      ))}
      {losses.map((loss) => (
        <LossNotice key={loss.id} loss={loss} named={loss.type === 'member'} />
      ))}
      {unsent.length > 0 && (
        <Notice tone="muted" icon="cloud-upload-outline" title={t('notSentYet')}>
          {lines(unsent)}
        </Notice>
      )}
      {hiddenCount > 0 && (
        <Button small look="quiet" label={t('moreUnsent', { count: hiddenCount })} onPress={() => go('Unsent')} />
      )}
    </Box>
  );
}
