import type { ComponentProps, ReactElement } from 'react';
import IconButton from '../../components/IconButton';
import { openSheet } from '../../components/sheets';
import { t } from '../../i18n';
import ScanSheet from './ScanSheet';

interface Props extends Omit<ComponentProps<typeof ScanSheet>, 'title'> {
  label?: string;
}

export default function ScanButton({ label = t('scan.barcode'), ...scan }: Props): ReactElement {
  return (
    <IconButton icon="scan-outline" label={label} onPress={() => openSheet(<ScanSheet title={label} {...scan} />)} />
  );
}
