import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import LoadState, { type Loading } from '../components/LoadState';
import Page from '../components/Page';
import Sheet from '../components/Sheet';
import { t } from '../i18n';

const RETRY_MS = 3000;

const useRest = create<{ rest?: Record<string, unknown>; status?: Loading['status'] }>(() => ({}));

/** Fetches them, and keeps trying, so that they are here by the time that the connection is not. */
export function loadRest(): void {
  const { rest, status } = useRest.getState();
  if (rest || status === 'loading') return;
  useRest.setState({ status: 'loading' });
  import('./rest').then(
    (loaded) => useRest.setState({ rest: loaded.rest, status: 'ready' }),
    () => {
      useRest.setState({ status: 'unreachable' });
      setTimeout(loadRest, RETRY_MS);
    },
  );
}

function OnItsWay(): ReactElement {
  const status = useRest((state) => state.status ?? 'loading');
  useEffect(() => loadRest(), []);
  const Frame = useContext(NavigationContext) ? Page : Sheet;
  return (
    <Frame title={t('loading')}>
      <LoadState status={status} retry={loadRest} />
    </Frame>
  );
}

export function fromRest(name: string): ComponentType {
  return function FromRest(props): ReactElement {
    const Screen = useRest(({ rest }) => rest?.[name] as ComponentType | undefined);
    return Screen ? <Screen {...props} /> : <OnItsWay />;
  };
}
