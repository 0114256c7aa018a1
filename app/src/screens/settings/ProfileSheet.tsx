import type { Shop } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../components/FormSheet';
import { changedFields, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import ProfileFields from './ProfileFields';

export default function ProfileSheet({ shop }: { shop: Shop }): ReactElement {
  const { name, country, currency, timeZone } = shop;
  const form = useWriteForm({
    initial: { name, country, currency, timeZone },
    writes: (values) => [{ action: 'editShop', input: { ...changedFields(shop, values), baseVersion: shop.version } }],
  });
  return (
    <FormSheet title={t('shopProfile')} form={form} submitLabel={t('save')}>
      <ProfileFields form={form} />
    </FormSheet>
  );
}
