import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import BarTitle from './BarTitle';
import Box from './Box';
import IconButton from './IconButton';

const BODIES = { cards: 'gap-3 p-4', form: 'gap-5 px-6 py-5' };

/** Shown under the bar of every page inside it. */
export const PageStrip = createContext<ReactNode>(null);

interface Props {
  title: string;
  /** Buttons at the end of the bar. */
  actions?: ReactNode;
  /** A list scrolls by itself. */
  body?: keyof typeof BODIES | 'list';
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** In place of leaving the screen; null for no way back. */
  onBack?: (() => void) | null;
  children: ReactNode;
}

export default function Page({ title, actions, body = 'cards', footer, onBack, children }: Props): ReactElement {
  const navigation = useNavigation();
  const strip = useContext(PageStrip);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Box className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Box
          className={`min-h-14 flex-row items-center gap-1 border-b border-line pe-2 ${onBack === null ? 'ps-6' : 'ps-2'}`}
        >
          {onBack !== null && <IconButton icon="arrow-back" label={t('back')} onPress={onBack ?? navigation.goBack} />}
          <BarTitle title={title} room={22} />
          {actions}
        </Box>
        {strip}
        {body === 'list' ? (
          <Box className="flex-1">{children}</Box>
        ) : (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName={BODIES[body]}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Box className={`gap-2 border-t border-line py-3 ${body === 'form' ? 'px-6' : 'px-4'}`}>{footer}</Box>
        ) : null}
      </KeyboardAvoidingView>
    </Box>
  );
}
