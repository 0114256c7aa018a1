import type { ReactElement } from 'react';
import { t } from '../i18n';
import Button from './Button';
import Sheet from './Sheet';
import { closeSheet, openSheet } from './sheets';
import Text from './Text';

interface Props {
  title: string;
  detail: string;
  confirm: string;
  keep?: string;
  /** For a step that destroys nothing. */
  harmless?: boolean;
  onConfirm: () => void;
}

export default function ConfirmSheet({
  title,
  detail,
  confirm,
  keep = t('keep'),
  harmless,
  onConfirm,
}: Props): ReactElement {
  const go = (): void => {
    closeSheet();
    onConfirm();
  };
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button look={harmless ? 'primary' : 'danger'} label={confirm} onPress={go} />
          <Button look="outlined" label={keep} onPress={closeSheet} />
        </>
      }
    >
      <Text tone="muted">{detail}</Text>
    </Sheet>
  );
}

export function askToDiscard(onConfirm: () => void): void {
  openSheet(
    <ConfirmSheet
      title={t('discardTitle')}
      detail={t('discardDetail')}
      confirm={t('discard')}
      keep={t('keepEditing')}
      onConfirm={onConfirm}
    />,
  );
}

export function askFirst(doubts: string, onConfirm: () => void): void {
  openSheet(
    <ConfirmSheet
      harmless
      title={t('doubtTitle')}
      detail={doubts}
      confirm={t('saveAnyway')}
      keep={t('keepEditing')}
      onConfirm={onConfirm}
    />,
  );
}
