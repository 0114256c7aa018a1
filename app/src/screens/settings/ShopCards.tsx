import type { ReactElement } from 'react';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Line from '../../components/Line';
import { useShop } from '../../data/records';
import { useEditing } from '../../hooks/useEditing';
import { language, t } from '../../i18n';
import { latin } from '../../i18n/format';
import ProfileSheet from './ProfileSheet';
import SlipDetailsSheet from './SlipDetailsSheet';
import { usePlaces } from './usePlaces';

export default function ShopCards(): ReactElement {
  const shop = useShop();
  const places = usePlaces();
  const { edit } = useEditing();
  const heading = (title: string, sheet: ReactElement): { title: string; action: ReactElement } => ({
    title,
    action: <IconButton icon="create-outline" label={`${t('edit')} ${title}`} onPress={() => edit(sheet)} />,
  });
  return (
    <>
      <Card {...heading(t('shopProfile'), <ProfileSheet shop={shop} />)}>
        <Line label={t('shopName')} value={shop.name} />
        <Line label={t('field.currency')} value={shop.currency} />
        <Line
          label={t('field.timeZone')}
          value={places?.zoneName(shop.timeZone, shop.country, language()) ?? shop.timeZone}
        />
      </Card>
      <Card {...heading(t('slipDetails'), <SlipDetailsSheet shop={shop} />)}>
        <Line label={t('shopPhone')} value={shop.phone ? latin(shop.phone) : t('none')} />
        <Line label={t('field.address')} value={shop.address ?? t('none')} />
        <Line label={t('field.warrantyDays')} value={String(shop.warrantyDays || t('none'))} />
        <Line label={t('field.terms')} value={shop.terms ?? t('none')} />
      </Card>
    </>
  );
}
