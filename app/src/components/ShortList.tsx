import { Fragment, useState, type ReactElement } from 'react';
import { t } from '../i18n';
import Button from './Button';

const MORE_ROWS = 20;

interface Props<T> {
  rows: readonly T[];
  renderRow: (row: T) => ReactElement;
  atFirst: number;
  /** There are rows beyond these, which `loadMore` fetches. */
  hasMore?: boolean;
  loadMore?: () => void;
}

/** The top of a list inside something that scrolls, and more of it on request. */
export default function ShortList<T extends { id: string }>({
  rows,
  renderRow,
  atFirst,
  hasMore,
  loadMore,
}: Props<T>): ReactElement {
  const [shown, setShown] = useState(atFirst);
  const showMore = (): void => {
    setShown(shown + MORE_ROWS);
    if (shown + MORE_ROWS >= rows.length) loadMore?.();
  };
  return (
    <>
      {rows.slice(0, shown).map((row) => (
        <Fragment key={row.id}>{renderRow(row)}</Fragment>
      ))}
      {(rows.length > shown || hasMore) && <Button small look="quiet" label={t('showMore')} onPress={showMore} />}
    </>
  );
}
