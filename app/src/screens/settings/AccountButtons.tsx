import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import { openSheet } from '../../components/sheets';
import { useUnsentPhotoCounts } from '../../data/photos/hooks';
import { useShopState } from '../../data/records';
import { signOut } from '../../data/session';
import { t } from '../../i18n';
import PasswordSheet from './PasswordSheet';

export default function AccountButtons(): ReactElement {
  const sync = useSync();
  const writes = useShopState(({ waiting, refused }) => waiting.length + refused.length);
  const photos = useUnsentPhotoCounts();
  const unsent = writes + photos.waiting + photos.refused;
  const leave = (): void => void signOut(sync);
  const warn = (): void =>
    openSheet(
      <ConfirmSheet
        title={t('signOut')}
        detail={t('unsentKept', { count: unsent })}
        confirm={t('signOut')}
        keep={t('back')}
        onConfirm={leave}
      />,
    );
  return (
    <>
      <Button
        look="outlined"
        icon="key-outline"
        label={t('changePassword')}
        onPress={() => openSheet(<PasswordSheet />)}
      />
      <Button look="quietDanger" icon="log-out-outline" label={t('signOut')} onPress={unsent ? warn : leave} />
    </>
  );
}
