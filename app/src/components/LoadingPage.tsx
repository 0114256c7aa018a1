import type { ReactElement } from 'react';
import LoadState, { type Loading } from './LoadState';
import Page from './Page';

/** Stands in for a record's screen until the record is here. */
export default function LoadingPage({ title, status, retry }: Loading & { title: string }): ReactElement {
  return (
    <Page title={title}>
      <LoadState status={status === 'ready' ? 'missing' : status} retry={retry} />
    </Page>
  );
}
