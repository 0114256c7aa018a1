import { useCallback, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import LoadState, { type Loading } from './LoadState';
import { useRowPlaces } from './useRowPlaces';

/** About a phone's screenful. */
const FIRST_ROWS = 8;
const SCREENFULS_KEPT = 7;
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
  const places = useRowPlaces<T>();
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      {...places}
      onEndReached={loadMore}
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENFULS_KEPT}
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
