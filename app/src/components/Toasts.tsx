import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import Icon from './Icon';
import Text from './Text';

const DONE_MS = 1800;
const NOTICE_MS = 9000;

function ToastCard({ type, text1, text2, hide, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  const done = type === 'done';
  return (
    <Pressable
      role="alert"
      disabled={done}
      onPress={() => hide()}
      className="mx-4 max-w-[92%] flex-row flex-wrap items-center gap-x-2 rounded-card bg-ink px-4 py-2.5"
    >
      <Icon name={done ? 'checkmark-circle' : 'alert-circle'} size={18} tone="page" />
      <Text size="secondary" weight="bold" tone="page" className="max-w-[88%]">
        {text1}
      </Text>
      {text2 ? (
        <Text size="secondary" tone="page" className="w-full">
          {text2}
        </Text>
      ) : null}
    </Pressable>
  );
}

const CARDS: ToastConfig = { done: (toast) => <ToastCard {...toast} />, notice: (toast) => <ToastCard {...toast} /> };

export function showDone(text: string): void {
  Toast.show({ type: 'done', text1: text, visibilityTime: DONE_MS });
}

export function showNotice(title: string, detail?: string): void {
  Toast.show({ type: 'notice', text1: title, text2: detail, visibilityTime: NOTICE_MS });
}

export default function Toasts(): ReactElement {
  return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 8} />;
}
