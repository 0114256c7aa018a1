import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { CameraTrouble } from '../../device/Viewfinder';
import { t } from '../../i18n';

export default function CameraTroubleBanner({ trouble }: { trouble: CameraTrouble }): ReactElement {
  const settings = trouble === 'denied' && Platform.OS !== 'web' && (
    <Button small look="quiet" label={t('camera.allow')} onPress={() => void Linking.openSettings()} />
  );
  return <Banner tone="warn" text={t(`camera.${trouble}`)} action={settings} />;
}
