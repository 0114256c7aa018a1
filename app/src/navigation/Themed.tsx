import type { Locale } from '@repair-shop/core';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { AppearanceContext } from '../../context/AppearanceContext';
import AppFrame from '../components/AppFrame';
import Icon, { type IconName } from '../components/Icon';
import Toasts from '../components/Toasts';
import { setLanguage, t } from '../i18n';
import { navigationTheme, paperTheme } from '../theme';
import { navigator } from './go';
import type { AppRoutes } from './types';
import { useDirection } from './useDirection';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Icon name={name as IconName} color={color} size={size} />
  ),
};

interface Props {
  locale: Locale;
  fontScale: number;
  linking?: LinkingOptions<AppRoutes>;
  children: ReactNode;
}

/** Gives the screens their language, direction, font size and theme. A change of language draws them all afresh. */
export default function Themed({ locale, fontScale, linking, children }: Props): ReactElement {
  setLanguage(locale);
  const appearance = useMemo(() => ({ rtl: locale === 'ar', fontScale }), [locale, fontScale]);
  useDirection(locale);
  return (
    <AppearanceContext.Provider value={appearance}>
      <AppFrame>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <NavigationContainer
            key={locale}
            ref={navigator}
            theme={navigationTheme}
            linking={linking}
            direction={appearance.rtl ? 'rtl' : 'ltr'}
            documentTitle={{ formatter: () => t('appName') }}
          >
            {children}
          </NavigationContainer>
          <Toasts />
        </PaperProvider>
      </AppFrame>
    </AppearanceContext.Provider>
  );
}
