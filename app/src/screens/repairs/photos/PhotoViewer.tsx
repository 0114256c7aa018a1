import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../../../components/Banner';
import IconButton from '../../../components/IconButton';
import SheetPanel from '../../../components/SheetPanel';
import { closeSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { usePhotos } from '../../../data/photos/hooks';
import { useRecord } from '../../../data/records';
import { orderCode } from '../../../data/sync/subject';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n';
import { joined, latin } from '../../../i18n/format';
import PhotoActions from './PhotoActions';
import { unsentText } from './unsent-text';
import ZoomablePicture from './ZoomablePicture';

/** An order's photos, one at a time, over the whole screen. Open it with `openSheet`. */
export default function PhotoViewer({ repairId, firstId }: { repairId: string; firstId: string }): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  const { moment } = useFormat();
  const photos = usePhotos(repairId);
  const [shownId, setShownId] = useState<string | undefined>(firstId);
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === shownId),
  );
  const photo = photos[index];
  const repair = useRecord('repair', repairId);
  const author = useRecord('member', photo?.byMemberId);
  const finding = useRecord('repairFinding', photo?.findingId);
  const isEmpty = !photo;
  useEffect(() => void (isEmpty && closeSheet()), [isEmpty]);
  if (!photo) return null;

  const title = t('photo.numbered', { place: index + 1, all: photos.length });
  const whyUnsent = unsentText(photo);
  const step = (by: number): void => setShownId(photos.at((index + by) % photos.length)?.id);
  const header = (
    <View className="flex-row items-center gap-1 pe-3 ps-6 pt-3">
      <Text role="heading" aria-level={2} size="title" weight="bold" className="flex-1">
        {title}
      </Text>
      {photos.length > 1 && (
        <>
          <IconButton repeats look="tinted" icon="chevron-back" label={t('photo.previous')} onPress={() => step(-1)} />
          <IconButton repeats look="tinted" icon="chevron-forward" label={t('photo.next')} onPress={() => step(1)} />
        </>
      )}
      <IconButton icon="close" label={t('close')} onPress={closeSheet} />
    </View>
  );
  return (
    <View role="dialog" aria-modal aria-label={title} className="flex-1 bg-ink" style={{ marginTop: top }}>
      <ZoomablePicture key={photo.id} photo={photo} label={title} />
      <SheetPanel onDismiss={closeSheet} header={header}>
        <View className="gap-3 px-6" style={{ paddingBottom: bottom + 16 }}>
          <Text size="secondary" tone="muted">
            {joined(
              repair && latin(orderCode(repair)),
              finding && t(`area.${finding.area}`),
              moment(photo.at),
              author?.name,
            )}
          </Text>
          {whyUnsent && <Banner tone={photo.unsent?.problem ? 'danger' : 'muted'} text={whyUnsent} />}
          <PhotoActions photo={photo} repair={repair} />
        </View>
      </SheetPanel>
    </View>
  );
}
