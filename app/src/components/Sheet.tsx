import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import Box from './Box';
import IconButton from './IconButton';
import SheetPanel from './SheetPanel';
import { closeSheet } from './sheets';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  title: string;
  footer?: ReactNode;
  onDismiss?: () => void;
  children?: ReactNode;
}

/** White, rounded at the top, over a dimmed screen. Open one with `openSheet`. */
export default function Sheet({ title, footer, onDismiss = closeSheet, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const header = (
    <Box className="flex-row items-center gap-2 pe-3 ps-6 pt-3">
      <Text role="heading" aria-level={2} size="title" weight="bold" className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label={t('close')} onPress={onDismiss} />
    </Box>
  );
  return (
    <Box role="dialog" aria-modal aria-label={title} className="flex-1 bg-scrim">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          className="grow cursor-default"
          style={{ minHeight: top + 12 }}
        />
        <SheetPanel onDismiss={onDismiss} header={header}>
          {children ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName="gap-4 px-6 py-3"
            >
              {children}
            </ScrollView>
          ) : null}
          <Box
            className={`gap-2 px-6 ${children && footer ? 'border-t border-line pt-3' : 'pt-2'}`}
            style={{ paddingBottom: bottom + 16 }}
          >
            {footer}
          </Box>
        </SheetPanel>
      </KeyboardAvoidingView>
    </Box>
  );
}
