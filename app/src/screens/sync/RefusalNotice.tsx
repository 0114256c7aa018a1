import type { RefusalCode } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { openSheet } from '../../components/sheets';
import Text from '../../components/Text';
import type { QueuedWrite } from '../../data/sync/queue';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { problemText } from '../../i18n/problems';
import Notice from './Notice';
import { showFailure } from './showFailure';
import { useCorrection } from './useCorrection';
import { useWriteFigures } from './useWriteFigures';
import { writeTitle } from './write-text';

interface Props {
  write: QueuedWrite;
  /** Away from the record's own screen, the notice says which record it is about. */
  named?: boolean;
}

/** An order never opens again, so these will be the answer every time. */
const FINAL: readonly RefusalCode[] = ['order_closed', 'already_delivered'];

export default function RefusalNotice({ write, named }: Props): ReactElement {
  const { replica } = useSync();
  const { moment } = useFormat();
  const figures = useWriteFigures(write);
  const correct = useCorrection(write);
  const problems = write.problems ?? [];
  const isFinal = problems.some(({ code }) => FINAL.includes(code));
  // Money taken for a closed order can still go to what its customer owes.
  const mayPassCorrected = !isFinal || write.action === 'recordPayment';
  const mayPassUnchanged = !isFinal && problems.every(({ code }) => code !== 'currency_changed');
  const retry = (): void => void replica.retry(write.key).catch(showFailure);
  const discard = (): void =>
    openSheet(
      <ConfirmSheet
        title={t('discard')}
        detail={[joined(writeTitle(write), figures), t('discardWrite')].join('\n')}
        confirm={t('discard')}
        onConfirm={() => void replica.discard(write.key).catch(showFailure)}
      />,
    );
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={t('needsAttention')}
      actions={
        <>
          {correct && mayPassCorrected && <Button small look="outlined" label={t('correct')} onPress={correct} />}
          {mayPassUnchanged && <Button small look="outlined" label={t('retry')} onPress={retry} />}
          <Button small look="quietDanger" label={t('discard')} onPress={discard} />
        </>
      }
    >
      <Text weight="medium">{joined(writeTitle(write), named && write.subject)}</Text>
      {figures ? <Text size="secondary">{figures}</Text> : null}
      <Text size="secondary">{moment(write.at)}</Text>
      <Text size="secondary" weight="medium" tone="danger">
        {[...new Set(problems.map(problemText))].join('\n')}
      </Text>
    </Notice>
  );
}
