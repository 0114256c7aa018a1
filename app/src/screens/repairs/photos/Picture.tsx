import type { ReactElement } from 'react';
import { Image } from 'react-native';
import Box from '../../../components/Box';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { usePicture } from '../../../data/photos/hooks';
import { t } from '../../../i18n';

export interface PictureProps {
  photo: Parameters<typeof usePicture>[0];
  /** All of it on a dark ground, rather than cropped to a thumbnail. */
  whole?: boolean;
}

/** Fills its parent. */
export default function Picture({ photo, whole }: PictureProps): ReactElement {
  const { uri, failed } = usePicture(photo);
  if (uri)
    return (
      <Image
        source={{ uri }}
        resizeMode={whole ? 'contain' : 'cover'}
        resizeMethod={whole ? 'scale' : 'resize'}
        style={{ flex: 1 }}
      />
    );
  return (
    <Box className="flex-1 items-center justify-center gap-2">
      <Icon name={failed ? 'cloud-offline-outline' : 'image-outline'} tone={whole ? 'page' : 'muted'} />
      {whole && (
        <Text tone="page" centered className="px-6">
          {t(failed ? 'photo.notFetched' : 'loading')}
        </Text>
      )}
    </Box>
  );
}
