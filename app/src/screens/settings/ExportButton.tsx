import { MINUTE_MS } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Button from '../../components/Button';
import { showNotice } from '../../components/Toasts';
import { handOverFile } from '../../device/files';
import { failureText } from '../../i18n/problems';

const MIME_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  photos: 'application/zip',
};
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

interface Props {
  label: string;
  fileName: string;
  format: keyof typeof MIME_TYPES;
  month?: string;
}

export default function ExportButton({ label, fileName, format, month }: Props): ReactElement {
  const sync = useSync();
  const [busy, setBusy] = useState(false);
  const download = (): void => {
    if (busy) return;
    setBusy(true);
    sync
      .call<ArrayBuffer>({ url: '/export', params: { format, month }, expect: 'bytes', timeout: EXPORT_TIMEOUT_MS })
      .then((bytes) => handOverFile(fileName, MIME_TYPES[format], bytes))
      .catch((error: unknown) => showNotice(failureText(error)))
      .finally(() => setBusy(false));
  };
  return <Button look="outlined" icon="download-outline" label={label} busy={busy} onPress={download} />;
}
