import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSync } from '../../../context/ShopContext';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import Pill from '../../components/Pill';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import { openSheet } from '../../components/sheets';
import Text from '../../components/Text';
import { showNotice } from '../../components/Toasts';
import { useShopState } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { failureText, problemText } from '../../i18n/problems';
import { correctable } from './correctable';
import CorrectSheet from './CorrectSheet';

export default function Unsent(): ReactElement {
  const sync = useSync();
  const { refused, waiting, held, paused } = useShopState((state) => state);
  const { moment } = useFormat();
  const rows = useMemo(() => [...refused, ...waiting].map((write) => ({ id: write.key, write })), [refused, waiting]);
  const report = (work: Promise<void>): void => void work.catch((error: unknown) => showNotice(failureText(error)));
  const renderRow = ({ write }: { write: QueuedWrite }): ReactElement => {
    const { key, problems } = write;
    const discard = (): void =>
      openSheet(
        <ConfirmSheet
          title={t('discard')}
          detail={t('discardWrite')}
          confirm={t('discard')}
          onConfirm={() => report(sync.replica.discard(key))}
        />,
      );
    return (
      <Row title={t(`action.${write.action}`)} detail={joined(write.subject, moment(write.at))}>
        <Pill
          tone={problems ? 'danger' : 'muted'}
          label={t(problems ? 'needsAttention' : held.has(key) ? 'heldBack' : 'waitingToSend')}
        />
        {problems?.[0] && (
          <>
            <Text size="secondary" tone="danger">
              {problemText(problems[0])}
            </Text>
            <View className="mt-2 flex-row flex-wrap gap-2">
              <Button small look="outlined" label={t('retry')} onPress={() => report(sync.replica.retry(key))} />
              {correctable(write.input).length > 0 && (
                <Button
                  small
                  look="outlined"
                  label={t('correct')}
                  onPress={() => openSheet(<CorrectSheet write={write} />)}
                />
              )}
              <Button small look="quietDanger" label={t('discard')} onPress={discard} />
            </View>
          </>
        )}
      </Row>
    );
  };
  return (
    <Page
      title={t('unsent')}
      body="list"
      actions={<IconButton icon="refresh" label={t('sendNow')} onPress={() => sync.wake()} />}
    >
      {paused && (
        <View className="p-4">
          <Banner tone="warn" text={t(`refusal.${paused}`)} />
        </View>
      )}
      <RecordList
        rows={rows}
        renderRow={renderRow}
        empty={<EmptyState icon="cloud-done-outline" title={t('allSent')} />}
      />
    </Page>
  );
}
