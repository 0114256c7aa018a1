import type { Health } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Line from '../../components/Line';
import { openSheet } from '../../components/sheets';
import { useToday } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import ExportButton from './ExportButton';
import PhotoExportSheet from './PhotoExportSheet';

/** `health` is undefined while the server has not answered. */
export default function RecordsCard({ health }: { health: Health | undefined }): ReactElement {
  const today = useToday();
  const { moment } = useFormat();
  return (
    <Card title={t('yourRecords')}>
      {health && (
        <Line
          label={t('lastBackup')}
          value={health.lastBackupAt ? moment(health.lastBackupAt) : t('noBackupYet')}
          tone={health.backupOverdue ? 'danger' : undefined}
        />
      )}
      <ExportButton label={t('exportAll')} format="xlsx" fileName={`repair-shop-${today}.xlsx`} />
      <Button
        look="outlined"
        icon="images-outline"
        label={t('exportPhotos')}
        onPress={() => openSheet(<PhotoExportSheet />)}
      />
    </Card>
  );
}
