import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import IconButton from './IconButton';
import Text from './Text';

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
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="min-h-14 flex-row items-center gap-1 border-b border-line px-2">
          {onBack !== null && <IconButton icon="arrow-back" label={t('back')} onPress={onBack ?? navigation.goBack} />}
          <Text
            role="heading"
            aria-level={1}
            size="title"
            weight="medium"
            numberOfLines={1}
            className={`flex-1 ${onBack === null ? 'px-4' : ''}`}
          >
            {title}
          </Text>
          {actions}
        </View>
        {strip}
        {body === 'list' ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName={BODIES[body]}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View className={`gap-2 border-t border-line py-3 ${body === 'form' ? 'px-6' : 'px-4'}`}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
