import type { Locale } from '@repair-shop/core';
import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { AppearanceContext } from '../../context/AppearanceContext';
import AppFrame from '../components/AppFrame';
import Toasts from '../components/Toasts';
import { useSession } from '../data/session';
import { setLanguage, t } from '../i18n';
import { navigationTheme, paperTheme } from '../theme';
import { navigator } from './go';
import type { AppRoutes } from './types';
import { useDirection } from './useDirection';

interface Props {
  locale: Locale;
  fontScale: number;
  linking?: LinkingOptions<AppRoutes>;
  children: ReactNode;
}

/** Gives the screens their language, direction, font size and theme. A change of language draws them all afresh. */
export default function Themed({ locale, fontScale, linking, children }: Props): ReactElement {
  // Sign-in may have changed the language while an expired shop lay hidden, so it is set again when that ends.
  useSession((state) => state.ended);
  setLanguage(locale);
  const appearance = { rtl: locale === 'ar', fontScale };
  useDirection(locale);
  return (
    <AppearanceContext.Provider value={appearance}>
      <AppFrame>
        <ThemeProvider theme={paperTheme}>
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
        </ThemeProvider>
      </AppFrame>
    </AppearanceContext.Provider>
  );
}
