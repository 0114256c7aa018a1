import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Text from './Text';

interface Props {
  title?: string;
  /** A small button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export default function Card({ title, action, children }: Props): ReactElement {
  return (
    <View role={title ? 'region' : undefined} aria-label={title} className="gap-2 rounded-card border border-line p-4">
      {title && (
        <View className="flex-row items-center justify-between gap-2">
          <Text role="heading" aria-level={2} weight="bold" className="shrink">
            {title}
          </Text>
          {action ? <View className="-my-2.5 -me-3 shrink">{action}</View> : null}
        </View>
      )}
      {children}
    </View>
  );
}
