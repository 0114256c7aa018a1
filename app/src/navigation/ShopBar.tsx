import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BarTitle from '../components/BarTitle';
import Box from '../components/Box';
import IconButton from '../components/IconButton';
import Sheet from '../components/Sheet';
import { openSheet } from '../components/sheets';
import { useAlerts } from '../data/figures';
import { useLogo } from '../data/logo';
import { useIsOwner, useMe, useShop } from '../data/records';
import { t } from '../i18n';
import { go, goToTab } from './go';
import ScanOrderButton from '../screens/scan/ScanOrderButton';
import AccountButtons from '../screens/settings/AccountButtons';
import SyncStrip from '../screens/sync/SyncStrip';

function AlertsBell(): ReactElement {
  const unread = useAlerts().filter(({ readAt }) => !readAt).length;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread ? `${t('alerts')} ${unread}` : t('alerts')}
      dot={unread > 0}
      onPress={() => go('Alerts')}
    />
  );
}

export default function ShopBar(): ReactElement {
  const shop = useShop();
  const logo = useLogo();
  const me = useMe();
  const isOwner = useIsOwner();
  return (
    <Box className="border-b border-line bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <Box className="min-h-14 flex-row items-center pe-2 ps-4">
        {logo && (
          <Box className="me-2">
            <Image source={{ uri: logo }} alt={t('logo')} resizeMode="contain" style={{ width: 32, height: 32 }} />
          </Box>
        )}
        <BarTitle title={shop.name} room={14} />
        <IconButton icon="search" label={t('search')} onPress={() => goToTab('Repairs', { search: Date.now() })} />
        <ScanOrderButton />
        <AlertsBell />
        {isOwner ? (
          <IconButton icon="settings-outline" label={t('settings')} onPress={() => go('Settings')} />
        ) : (
          <IconButton
            icon="person-circle-outline"
            label={t('account')}
            onPress={() => openSheet(<Sheet title={me.name} footer={<AccountButtons />} />)}
          />
        )}
      </Box>
      <SyncStrip />
    </Box>
  );
}
