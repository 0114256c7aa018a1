import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import { openSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import type { Photo } from '../../../data/photos/hooks';
import { t } from '../../../i18n';
import { joined } from '../../../i18n/format';
import PhotoViewer from './PhotoViewer';
import Thumbnail from './Thumbnail';
import { unsentText } from './unsent-text';

const WAITING = { name: 'cloud-upload-outline', tone: 'warn' } as const;
const REFUSED = { name: 'alert-circle', tone: 'danger' } as const;

/** Thumbnails that open full screen, with the reason under any that the server refused. */
export default function PhotoGrid({ photos }: { photos: Photo[] }): ReactElement {
  const refusals = new Set(photos.filter(({ unsent }) => unsent?.problem).map(unsentText));
  return (
    <Box className="gap-1 py-1">
      <Box className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <Thumbnail
            key={photo.id}
            photo={photo}
            label={joined(t('photo.numbered', { place: index + 1, all: photos.length }), unsentText(photo))}
            badge={photo.unsent && (photo.unsent.problem ? REFUSED : WAITING)}
            onPress={() => openSheet(<PhotoViewer repairId={photo.repairId} firstId={photo.id} />)}
          />
        ))}
      </Box>
      {[...refusals].map((refusal) => (
        <Text key={refusal} role="alert" size="secondary" tone="danger">
          {refusal}
        </Text>
      ))}
    </Box>
  );
}
