import { isSearched, searchTextIn, type ListedType } from '@repair-shop/core';
import { useEffect } from 'react';
import { useSync } from '../../context/ShopContext';
import { useShopState } from './records';

const AFTER_OPENING_MS = 250;
/** A few milliseconds of work on a slow phone. */
const RECORDS_A_TURN = 250;

/** Works out the records' search texts between frames, so that the first key typed does not wait for them. */
export function useSearchWarmUp(type: ListedType, wanted = true): void {
  const { store } = useSync().replica;
  const due = useShopState(({ loading, download }) => wanted && !loading && !download);
  useEffect(() => {
    if (!due || !isSearched(type)) return;
    const { tables } = store.getState();
    const records = tables[type].values();
    let done = 0;
    let timer = setTimeout(function takeTurn() {
      for (const record of records.slice(done, (done += RECORDS_A_TURN))) searchTextIn(tables, record);
      if (done < records.length) timer = setTimeout(takeTurn);
    }, AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, [store, type, due]);
}
