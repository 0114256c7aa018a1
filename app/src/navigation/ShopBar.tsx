import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BarTitle from '../components/BarTitle';
import IconButton from '../components/IconButton';
import Sheet from '../components/Sheet';
import { openSheet } from '../components/sheets';
import { useAlerts } from '../data/figures';
import { useLogo } from '../data/logo';
import { useIsOwner, useMe, useShop } from '../data/records';
import { t } from '../i18n';
import { go, goToTab } from './go';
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
  const [shop, logo, me, isOwner] = [useShop(), useLogo(), useMe(), useIsOwner()];
  return (
    <View className="border-b border-line bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="min-h-14 flex-row items-center pe-2 ps-4">
        {logo && (
          <View className="me-2">
            <Image source={{ uri: logo }} alt={t('logo')} resizeMode="contain" style={{ width: 32, height: 32 }} />
          </View>
        )}
        <BarTitle title={shop.name} room={16} />
        <IconButton icon="search" label={t('search')} onPress={() => goToTab('Repairs', { search: Date.now() })} />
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
      </View>
      <SyncStrip />
    </View>
  );
}
