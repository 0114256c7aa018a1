import { addMonths, monthOf } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import PeriodStepper from '../../components/PeriodStepper';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useToday } from '../../data/records';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import ExportButton from './ExportButton';

/** A month at a time, since all of a shop's photos would not fit in a phone's memory. */
export default function PhotoExportSheet(): ReactElement {
  const [day, setDay] = useState(useToday());
  const month = monthOf(day);
  return (
    <Sheet
      title={t('exportPhotos')}
      footer={
        <ExportButton
          label={t('exportPhotos')}
          format="photos"
          month={month}
          fileName={`repair-shop-photos-${month}.zip`}
        />
      }
    >
      <PeriodStepper onStep={(by) => setDay(addMonths(day, by))}>{formatMonth(month)}</PeriodStepper>
      <Text tone="muted">{t('exportPhotosDetail')}</Text>
    </Sheet>
  );
}
