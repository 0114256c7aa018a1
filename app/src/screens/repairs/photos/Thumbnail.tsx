import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Icon, { type IconName } from '../../../components/Icon';
import Tappable from '../../../components/Tappable';
import type { Tone } from '../../../theme';
import Picture, { type PictureProps } from './Picture';

interface Props {
  photo: PictureProps['photo'];
  label: string;
  badge?: { name: IconName; tone: Tone };
  onPress: () => void;
}

export default function Thumbnail({ photo, label, badge, onPress }: Props): ReactElement {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-16 w-16 overflow-hidden rounded-tile border border-line bg-field active:opacity-60"
    >
      <Picture photo={photo} />
      {badge && (
        <Box className="absolute end-1 top-1 h-6 w-6 items-center justify-center rounded-full bg-page">
          <Icon {...badge} size={16} />
        </Box>
      )}
    </Tappable>
  );
}
