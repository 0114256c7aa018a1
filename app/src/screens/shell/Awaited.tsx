import type { ReactElement } from 'react';
import LoadState, { type Loading } from '../../components/LoadState';
import Page from '../../components/Page';

/** Stands in for a record's screen until the record is here. */
export default function Awaited({ title, status, retry }: Loading & { title: string }): ReactElement {
  return (
    <Page title={title}>
      <LoadState status={status === 'ready' ? 'missing' : status} retry={retry} />
    </Page>
  );
}
