import { LIMITS, Refusal } from '@repair-shop/core';
import { useRef, useState, type ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import { storePicture } from '../../../data/photos/pictures';
import { useMe } from '../../../data/records';
import { StorageFull } from '../../../data/sync/ports';
import { CameraDenied, choosePictures, takePicture } from '../../../device/picture-picker';
import type { CameraTrouble } from '../../../device/Viewfinder';
import { t } from '../../../i18n';
import { failureText, problemText } from '../../../i18n/problems';
import CameraTroubleBanner from '../../scan/CameraTroubleBanner';
import { onErrand, type CameraErrand } from './camera-errand';

const SOURCES = [
  { name: 'camera', icon: 'camera-outline', pick: takePicture },
  { name: 'library', icon: 'images-outline', pick: choosePictures },
] as const;
type Source = (typeof SOURCES)[number];

function pictureFailure(error: unknown): string {
  return error instanceof StorageFull || error instanceof Refusal ? failureText(error) : t('photo.unreadable');
}

interface Props {
  /** How many photos the order has already. */
  count: number;
  errand: CameraErrand;
  /** Given the ids of the stored pictures. */
  onPicked: (ids: string[]) => Promise<void> | void;
}

/** The camera and library buttons, and whatever went wrong with them. */
export default function PhotoSources({ count, errand, onPicked }: Props): ReactElement {
  const me = useMe();
  const [busy, setBusy] = useState<Source>();
  const [failure, setFailure] = useState<{ text?: string; camera?: CameraTrouble }>({});
  const isPicking = useRef(false);
  const room = LIMITS.photosPerOrder - count;
  const limitText = problemText({ code: 'too_many_photos', params: { max: LIMITS.photosPerOrder } });

  const store = async (uris: string[]): Promise<void> => {
    const ids: string[] = [];
    const report = (error: unknown): void => setFailure({ text: pictureFailure(error) });
    if (uris.length > room) setFailure({ text: t('photo.leftOut', { limit: limitText, left: uris.length - room }) });
    for (const uri of uris.slice(0, room)) await storePicture(uri).then((id) => ids.push(id), report);
    if (ids.length > 0) await Promise.resolve(onPicked(ids)).catch(report);
  };
  const add = async (source: Source): Promise<void> => {
    if (isPicking.current) return;
    isPicking.current = true;
    setBusy(source);
    setFailure({});
    await onErrand(me.id, errand, () => source.pick(room)).then(store, (error: unknown) =>
      setFailure(
        source.name === 'camera'
          ? { camera: error instanceof CameraDenied ? 'denied' : 'unavailable' }
          : { text: pictureFailure(error) },
      ),
    );
    isPicking.current = false;
    setBusy(undefined);
  };

  if (room <= 0) return <Banner tone="warn" text={failure.text ?? limitText} />;
  return (
    <Box className="gap-2">
      <Box className="flex-row gap-2">
        {SOURCES.map((source) => (
          <Box key={source.name} className="flex-1">
            <Button
              small
              look="outlined"
              icon={source.icon}
              label={t(`photo.${source.name}`)}
              busy={busy === source}
              onPress={() => void add(source)}
            />
          </Box>
        ))}
      </Box>
      {failure.camera && <CameraTroubleBanner trouble={failure.camera} />}
      {failure.text && <Banner tone="danger" text={failure.text} />}
    </Box>
  );
}
