import { LOCALES } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../components/Box';
import ChoiceCard from '../../components/ChoiceCard';
import { useShop } from '../../data/records';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';

export default function LanguageChoice(): ReactElement {
  const shop = useShop();
  const write = useWrite();
  return (
    <Box className="gap-3">
      {LOCALES.map((locale) => (
        <ChoiceCard
          key={locale}
          icon="language-outline"
          title={t(`locale.${locale}`)}
          detail={t(`localeDetail.${locale}`)}
          chosen={locale === shop.locale}
          onPress={() => void write({ action: 'editShop', input: { locale, baseVersion: shop.version } })}
        />
      ))}
    </Box>
  );
}
