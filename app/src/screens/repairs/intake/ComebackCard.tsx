import { cleanImei, isCovered } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import LoadState from '../../../components/LoadState';
import { useRecord, useToday } from '../../../data/records';
import { useBundle } from '../../../data/remote';
import { orderCode } from '../../../data/sync/subject';
import type { Form } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { latin } from '../../../i18n/format';
import CoverBanner from '../CoverBanner';
import CoverChoice from './CoverChoice';
import type { IntakeValues } from './values';

/** The delivered order that this intake follows, and whether its warranty pays. */
export default function ComebackCard({ form }: { form: Form<IntakeValues> }): ReactElement {
  const link = form.field('comebackOf');
  const loading = useBundle('repair', link.value);
  const first = useRecord('repair', link.value);
  const today = useToday();
  return (
    <Card
      title={first ? t('comeback.of', { order: latin(orderCode(first)) }) : t('comeback.start')}
      action={<Button small look="quiet" label={t('comeback.unlink')} onPress={() => link.onChange('')} />}
    >
      {first ? <CoverBanner repair={first} /> : <LoadState {...loading} />}
      {first?.imei && first.imei !== cleanImei(form.values.imei) && (
        <Banner tone="warn" text={t('comeback.otherImei')} />
      )}
      {first && isCovered(first, today) && <CoverChoice {...form.field('underWarranty')} />}
      {link.error && <Banner tone="danger" text={link.error} />}
    </Card>
  );
}
