import { isCovered, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useToday } from '../../data/records';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';

/** Says whether a delivered order is still covered. */
export default function CoverBanner({ repair, onComeback }: { repair: Repair; onComeback?: () => void }): ReactElement {
  const covered = isCovered(repair, useToday());
  const { warrantyUntil } = repair;
  return (
    <Banner
      tone={covered ? 'success' : 'primary'}
      text={
        warrantyUntil
          ? t(covered ? 'warranty.through' : 'warranty.ended', { day: formatDay(warrantyUntil) })
          : t('warranty.none')
      }
      action={onComeback && <Button small look="quiet" label={t('comeback.start')} onPress={onComeback} />}
    />
  );
}
