import type { ReactElement } from 'react';
// Paper's is turned by script in a browser, where on a slow device it holds up the very rows that it waits for.
import { ActivityIndicator } from 'react-native';
import { t } from '../i18n';
import { colors } from '../theme';
import Banner from './Banner';
import Box from './Box';
import Button from './Button';

export interface Loading {
  status: 'loading' | 'ready' | 'unreachable' | 'missing';
  retry: () => void;
}

interface Props extends Loading {
  /** Some of it is shown from the cache. */
  partial?: boolean;
  /** In place of the usual words for having no connection. */
  unreachableText?: string;
}

/** Says that something is on its way, or why it did not come. */
export default function LoadState({ status, retry, partial, unreachableText }: Props): ReactElement | null {
  if (status === 'ready') return null;
  return (
    <Box className="py-3">
      {status === 'loading' && (
        <ActivityIndicator accessible role="progressbar" aria-label={t('loading')} color={colors.primary} />
      )}
      {status === 'missing' && <Banner tone="warn" text={t('refusal.not_found')} />}
      {status === 'unreachable' && (
        <Banner
          tone="muted"
          text={unreachableText ?? t(partial ? 'olderNeedServer' : 'needsServer')}
          action={<Button small look="quiet" label={t('retry')} onPress={retry} />}
        />
      )}
    </Box>
  );
}
