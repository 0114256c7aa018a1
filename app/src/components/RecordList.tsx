import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import LoadState, { type Loading } from './LoadState';

const KEEP_AT_TOP = { disabled: true };
const keyOf = ({ id }: { id: string }): string => id;

interface Props<T> extends Partial<Loading> {
  rows: readonly T[];
  renderRow: (row: T) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  loadMore?: () => void;
}

/** A virtualised list with its loading, empty and error states. */
export default function RecordList<T extends { id: string }>({
  rows,
  renderRow,
  empty,
  header,
  loadMore,
  status = 'ready',
  retry = () => undefined,
}: Props<T>): ReactElement {
  const renderItem = useCallback(({ item }: { item: T }) => renderRow(item), [renderRow]);
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      onEndReached={loadMore}
      maintainVisibleContentPosition={KEEP_AT_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={status === 'loading' ? null : empty}
      ListFooterComponent={
        <View className="px-4">
          <LoadState status={status} retry={retry} partial />
        </View>
      }
    />
  );
}
