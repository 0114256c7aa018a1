import type { ReactElement } from 'react';
import Banner from './Banner';
import Button from './Button';
import { t } from '../i18n';

export default function ArchivedBanner({ onRestore }: { onRestore: () => void }): ReactElement {
  return (
    <Banner
      tone="primary"
      text={t('isArchived')}
      action={<Button small look="quiet" label={t('bringBack')} onPress={onRestore} />}
    />
  );
}
