import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { afterPaint } from './afterPaint';
import Box from './Box';
import Icon from './Icon';
import { useSheets } from './sheets';
import Tappable from './Tappable';
import Text from './Text';

const DONE_MS = 1800;
const NOTICE_MS = 9000;
/** Clear of the tabs, and of a page's main button. */
const ABOVE_FOOTER = 88;
/** Except on iOS, the library's spring keeps the script busy for a second after each save. */
const AT_ONCE = { type: 'timing', duration: 0 } as const;

function ToastCard({ type, text1, text2, hide, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  const isDone = type === 'done';
  return (
    <Box role="alert" className={`mx-4 max-w-[92%] ${isDone ? '!pointer-events-none' : ''}`}>
      <Tappable
        role="button"
        disabled={isDone}
        onPress={() => hide()}
        className="flex-row flex-wrap items-center gap-x-2 rounded-card bg-ink px-4 py-2.5"
      >
        <Icon name={isDone ? 'checkmark-circle' : 'alert-circle'} size={18} tone="page" />
        <Text size="secondary" weight="bold" tone="page" className="max-w-[88%]">
          {text1}
        </Text>
        {text2 ? (
          <Text size="secondary" tone="page" className="w-full">
            {text2}
          </Text>
        ) : null}
      </Tappable>
    </Box>
  );
}

const CARDS: ToastConfig = { done: (toast) => <ToastCard {...toast} />, notice: (toast) => <ToastCard {...toast} /> };

let done = { text: '', until: 0 };

/** At the bottom, clear of the title, unless a sheet is there. */
function placeDone(): void {
  const visibilityTime = done.until - Date.now();
  const position = useSheets.getState().open.length > 0 ? 'top' : 'bottom';
  if (visibilityTime > 0) Toast.show({ type: 'done', text1: done.text, position, visibilityTime });
}
useSheets.subscribe(() => done.until > Date.now() && afterPaint(placeDone));

/** What was done is shown first, and the word for it in the next frame. */
export function showDone(text: string): void {
  done = { text, until: Date.now() + DONE_MS };
  afterPaint(placeDone);
}

export function showNotice(title: string, detail?: string): void {
  done.until = 0;
  Toast.show({ type: 'notice', text1: title, text2: detail, visibilityTime: NOTICE_MS });
}

export default function Toasts(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={CARDS} animationConfig={AT_ONCE} topOffset={top + 8} bottomOffset={bottom + ABOVE_FOOTER} />;
}
