import { planStatusAt, TRIAL_DAYS, trialDaysLeft } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../components/Box';
import Meter from '../../components/Meter';
import { openSheet } from '../../components/sheets';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { useNow, useShop } from '../../data/records';
import { t } from '../../i18n';
import UpgradeSheet from '../settings/UpgradeSheet';

const URGENT_DAYS = 3;

export default function TrialStrip(): ReactElement | null {
  const shop = useShop();
  const now = useNow();
  const plan = planStatusAt(shop, now);
  if (plan === 'active') return null;
  const days = plan === 'trial' ? trialDaysLeft(shop, now) : 0;
  return (
    <Tappable
      role="button"
      onPress={() => openSheet(<UpgradeSheet />)}
      className="min-h-11 justify-center gap-2 active:opacity-60"
    >
      <Box className="flex-row justify-between gap-2">
        <Text size="secondary">{t(`plan.${plan}`)}</Text>
        <Text size="secondary" weight="medium" tone={days > URGENT_DAYS ? 'primary' : 'danger'}>
          {days ? t('daysLeft', { count: days }) : t('upgrade')}
        </Text>
      </Box>
      <Meter label={t('plan.trial')} filled={days / TRIAL_DAYS} urgent={days <= URGENT_DAYS} />
    </Tappable>
  );
}
