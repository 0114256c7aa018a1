import type { ReactElement, ReactNode } from 'react';
import { useSync } from '../../../context/ShopContext';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { openSheet } from '../../components/sheets';
import Text from '../../components/Text';
import { useShopState } from '../../data/records';
import { t } from '../../i18n';
import Notice from './Notice';
import { showFailure } from './showFailure';

interface Props {
  /** On a record's screen: its share of what was lost. Discard is offered only where all of it is listed. */
  children?: ReactNode;
}

export default function RestoreNotice({ children }: Props): ReactElement {
  const { replica } = useSync();
  const count = useShopState(({ lost }) => lost.length);
  const discard = (): void =>
    openSheet(
      <ConfirmSheet
        title={t('discard')}
        detail={t('discardLost')}
        confirm={t('discard')}
        onConfirm={() => void replica.dismissLost().catch(showFailure)}
      />,
    );
  return (
    <Notice
      tone="danger"
      icon="time-outline"
      title={t('serverRestored')}
      actions={
        <>
          <Button small label={t('sendAgain')} onPress={() => void replica.sendAgain().catch(showFailure)} />
          {!children && <Button small look="quietDanger" label={t('discard')} onPress={discard} />}
        </>
      }
    >
      <Text size="secondary">{t('serverRestoredDetail', { count })}</Text>
      {children}
    </Notice>
  );
}
