import { useDeferredValue, type ReactElement } from 'react';
import { FlatList, Platform } from 'react-native';
import Box from './Box';
import LoadState, { type Loading } from './LoadState';
import { useRowPlaces } from './useRowPlaces';

/** About a phone's screenful. */
const FIRST_ROWS = 8;
const SCREENFULS_KEPT = 5;
/** A browser takes any scroll for a drag, even the jump of a list that a search has shortened. */
const KEYBOARD_ON_SCROLL = Platform.OS === 'web' ? 'none' : 'on-drag';
const keyOf = ({ id }: { id: string }): string => id;

interface Props<T> extends Partial<Loading> {
  rows: readonly T[];
  renderRow: (row: T) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** False while more may match than is shown. */
  whole?: boolean;
  loadMore?: () => void;
}

/** A virtualised list with its loading, empty and error states. It says that it is empty only when that is known. */
export default function RecordList<T extends { id: string }>({
  rows,
  renderRow,
  empty,
  header,
  loadMore,
  whole = true,
  status = 'ready',
  retry = () => undefined,
}: Props<T>): ReactElement {
  const places = useRowPlaces<T>();
  const list = (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      {...places}
      onEndReached={loadMore}
      initialNumToRender={FIRST_ROWS}
      windowSize={SCREENFULS_KEPT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_ON_SCROLL}
      ListHeaderComponent={header}
      ListEmptyComponent={status === 'ready' && whole ? empty : null}
      ListFooterComponent={
        <Box className="px-4">
          <LoadState status={status} retry={retry} partial={rows.length > 0} />
        </Box>
      }
    />
  );
  // Redrawn after the box or chip that changed it, so that typing never waits for rows.
  const drawn = useDeferredValue({ list, isWaiting: status === 'loading' && rows.length === 0 });
  // Rows that the user is waiting for must not queue behind the reading of the rest of the cache.
  return drawn.isWaiting ? list : drawn.list;
}
