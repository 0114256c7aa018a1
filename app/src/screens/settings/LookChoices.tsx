import type { ReactElement } from 'react';
import { Image } from 'react-native';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import Labelled from '../../components/Labelled';
import { showNotice } from '../../components/Toasts';
import { useLogo } from '../../data/logo';
import { useShop } from '../../data/records';
import { pickLogo } from '../../device/logo-picker';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';

const FONT_SCALES = [0.85, 1, 1.15, 1.3] as const;

export default function LookChoices(): ReactElement {
  const shop = useShop();
  const logo = useLogo();
  const write = useWrite();
  const chooseLogo = (): void => {
    pickLogo().then(
      (base64) => base64 !== null && write({ action: 'setLogo', input: { base64 } }),
      () => showNotice(t('logoFailed')),
    );
  };
  return (
    <>
      <Choices
        label={t('field.fontScale')}
        options={FONT_SCALES}
        value={shop.fontScale}
        labelOf={(scale) => t(`font.${scale}`)}
        onChange={(fontScale) => void write({ action: 'editShop', input: { fontScale, baseVersion: shop.version } })}
      />
      <Labelled label={t('logo')} hint={t('logoHint')}>
        <Box className="flex-row flex-wrap items-center gap-3">
          {logo && (
            <Image source={{ uri: logo }} alt={t('logo')} resizeMode="contain" style={{ width: 64, height: 64 }} />
          )}
          <Button small look="outlined" icon="image-outline" label={t('chooseLogo')} onPress={chooseLogo} />
          {shop.logoUrl && (
            <Button
              small
              look="quietDanger"
              label={t('remove')}
              onPress={() => void write({ action: 'removeLogo', input: {} })}
            />
          )}
        </Box>
      </Labelled>
    </>
  );
}
