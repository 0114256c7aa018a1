import { formatAmount, type MoneyTotals } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { useShop } from '../../data/records';
import { remember, useSession } from '../../data/session';
import { t } from '../../i18n';
import { formatPrice, latin } from '../../i18n/format';

const PERIOD_NAMES = ['today', 'month'] as const;
type Totals = Record<(typeof PERIOD_NAMES)[number], MoneyTotals>;

function Figures(totals: Totals): ReactElement {
  const { currency } = useShop();
  const [period, setPeriod] = useState<keyof Totals>('today');
  const figures = totals[period];
  const revenue = formatAmount(figures.revenueCents, currency);
  return (
    <>
      <Box className="items-center">
        <Choices
          options={PERIOD_NAMES}
          value={period}
          labelOf={(name) => t(`period.${name}Now`)}
          onChange={setPeriod}
        />
      </Box>
      <Text size={revenue.length > 9 ? 'heading' : 'figure'} weight="bold" centered>
        {formatPrice(figures.revenueCents, currency)}
      </Text>
      <Box className="flex-row flex-wrap justify-around gap-2">
        {(['costCents', 'expensesCents', 'profitCents'] as const).map((name) => (
          <Box key={name} role="group" aria-label={t(name)}>
            <Text weight="bold" centered tone={figures[name] < 0 ? 'danger' : 'ink'}>
              {latin(formatAmount(figures[name], currency))}
            </Text>
            <Text size="caption" tone="muted" centered>
              {t(name)}
            </Text>
          </Box>
        ))}
      </Box>
    </>
  );
}

/** The owner's figures, with an eye that hides them from a customer at the counter. */
export default function MoneyCard(totals: Totals): ReactElement {
  const hidden = useSession((state) => state.device.hideFigures);
  const eye = (
    <IconButton
      icon={hidden ? 'eye-outline' : 'eye-off-outline'}
      label={t(hidden ? 'showFigures' : 'hideFigures')}
      onPress={() => void remember({ hideFigures: !hidden })}
    />
  );
  return (
    <Card title={t('revenueCents')} action={eye}>
      {!hidden && <Figures {...totals} />}
    </Card>
  );
}
