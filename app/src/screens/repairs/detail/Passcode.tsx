import { useState, type ReactElement } from 'react';
import { useSync } from '../../../../context/ShopContext';
import Button from '../../../components/Button';
import Line from '../../../components/Line';
import { showNotice } from '../../../components/Toasts';
import { isolated } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { failureText } from '../../../i18n/problems';

export default function Passcode({ repairId }: { repairId: string }): ReactElement {
  const sync = useSync();
  const [note, setNote] = useState<string | null>(null);
  const show = async (): Promise<void> => {
    const kept = await sync.replica.passcodes.get(repairId);
    setNote(kept);
    await sync.fetchPasscode(repairId).then(setNote, (error: unknown) => kept ?? showNotice(failureText(error)));
  };
  return note ? (
    <Line label={t('field.passcodeNote')} value={isolated(note)} />
  ) : (
    <Button small look="outlined" icon="eye-outline" label={t('showPasscode')} onPress={() => void show()} />
  );
}
