import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import ConfirmSheet from '../../../components/ConfirmSheet';
import Labelled from '../../../components/Labelled';
import { openSheet } from '../../../components/sheets';
import type { Form } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import PhotoSources from '../photos/PhotoSources';
import Thumbnail from '../photos/Thumbnail';
import type { IntakeValues } from './values';

const REMOVABLE = { name: 'close', tone: 'ink' } as const;

interface Props {
  form: Form<IntakeValues>;
  onPicked: (ids: string[]) => Promise<void> | void;
}

/** Photos of an order that is not saved yet. They join the queue when it is. */
export default function IntakePhotos({ form, onPicked }: Props): ReactElement {
  const { value: ids, onChange } = form.field('photoIds');
  const verb = t('action.removePhoto');
  const askToRemove = (id: string): void => {
    const remove = (): void => onChange(ids.filter((other) => other !== id));
    openSheet(<ConfirmSheet title={verb} detail={t('photo.onlyCopy')} confirm={verb} onConfirm={remove} />);
  };
  return (
    <Labelled label={t('photo.all')}>
      {ids.length > 0 && (
        <Box className="flex-row flex-wrap gap-2">
          {ids.map((id, index) => (
            <Thumbnail
              key={id}
              photo={{ id, repairId: '' }}
              label={t('photo.removeNumbered', { place: index + 1 })}
              badge={REMOVABLE}
              onPress={() => askToRemove(id)}
            />
          ))}
        </Box>
      )}
      <PhotoSources count={ids.length} errand={{ intake: form.values }} onPicked={onPicked} />
    </Labelled>
  );
}
