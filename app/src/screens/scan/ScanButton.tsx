import type { ComponentProps, ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { openSheet } from '../../components/sheets';
import { t } from '../../i18n';
import { fromRest } from '../fromRest';

const ScanSheet = fromRest('ScanSheet');

interface Props extends Omit<ComponentProps<typeof ScanSheet>, 'title'> {
  label?: string;
  icon?: IconName;
}

export default function ScanButton({
  label = t('scan.barcode'),
  icon = 'barcode-outline',
  ...scan
}: Props): ReactElement {
  return <IconButton icon={icon} label={label} onPress={() => openSheet(<ScanSheet title={label} {...scan} />)} />;
}
