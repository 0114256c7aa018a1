import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { t } from '../i18n';
import Banner from './Banner';
import Box from './Box';
import Button from './Button';

export interface Loading {
  status: 'loading' | 'ready' | 'unreachable' | 'missing';
  retry: () => void;
}

/** Says that something is on its way, or why it did not come. `partial` when some of it is shown from the cache. */
export default function LoadState({ status, retry, partial }: Loading & { partial?: boolean }): ReactElement | null {
  if (status === 'ready') return null;
  return (
    <Box className="py-3">
      {status === 'loading' && <ActivityIndicator aria-label={t('loading')} />}
      {status === 'missing' && <Banner tone="warn" text={t('refusal.not_found')} />}
      {status === 'unreachable' && (
        <Banner
          tone="muted"
          text={t(partial ? 'olderNeedServer' : 'needsServer')}
          action={<Button small look="quiet" label={t('retry')} onPress={retry} />}
        />
      )}
    </Box>
  );
}
