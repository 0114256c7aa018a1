import type { Shop } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { changedFields, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';

export default function SlipDetailsSheet({ shop }: { shop: Shop }): ReactElement {
  const form = useWriteForm({
    initial: {
      phone: shop.phone ?? '',
      address: shop.address ?? '',
      warrantyDays: String(shop.warrantyDays),
      terms: shop.terms ?? '',
    },
    writes(values, typed) {
      const details = { ...values, warrantyDays: typed.count(values.warrantyDays || '0', 'warrantyDays') };
      return [{ action: 'editShop', input: { ...changedFields(shop, details), baseVersion: shop.version } }];
    },
  });
  return (
    <FormSheet title={t('slipDetails')} form={form} submitLabel={t('save')}>
      <Field label={t('shopPhone')} kind="phone" {...form.field('phone')} />
      <Field label={t('field.address')} {...form.field('address')} />
      <Field
        label={t('field.warrantyDays')}
        kind="count"
        hint={t('shopWarrantyHint')}
        {...form.field('warrantyDays')}
      />
      <Field label={t('field.terms')} kind="message" hint={t('shopTermsHint')} {...form.field('terms')} />
    </FormSheet>
  );
}
