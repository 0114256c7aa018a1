import { isOpen, isUnpriced, lacksLabor, passedPrice, toldPrice, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { openSheet } from '../../../components/sheets';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n/index';
import PriceSheet from '../money/PriceSheet';

function warningAbout(repair: Repair, money: (cents: number) => string): string | null {
  const passed = passedPrice(repair);
  if (passed) return t(`passed.${passed.kind}`, { amount: money(passed.cents) });
  if (lacksLabor(repair)) return t('laborMissing', { amount: money(toldPrice(repair).cents) });
  return isUnpriced(repair) ? t('nothingCharged') : null;
}

/** Says so when the bill is not what the customer expects, while it can still be put right. */
export default function PriceWarning({ repair }: { repair: Repair }): ReactElement | null {
  const text = warningAbout(repair, useFormat().money);
  if (!text || !isOpen(repair)) return null;
  return (
    <Banner
      tone="warn"
      text={text}
      action={
        <Button small look="quiet" label={t('setPrice')} onPress={() => openSheet(<PriceSheet repair={repair} />)} />
      }
    />
  );
}
