import type { ReactElement } from 'react';
import Card from '../../../components/Card';
import { useUnsentPhotos } from '../../../data/photos/hooks';
import { t } from '../../../i18n';
import PhotoGrid from './PhotoGrid';

export default function UnsentPhotos(): ReactElement | null {
  const photos = useUnsentPhotos();
  if (photos.length === 0) return null;
  return (
    <Card title={t('photo.allUnsent')}>
      <PhotoGrid photos={photos} />
    </Card>
  );
}
