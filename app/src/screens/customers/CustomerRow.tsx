import type { Customer } from '@repair-shop/core';
import type { ReactElement, ReactNode } from 'react';
import Row from '../../components/Row';
import { t } from '../../i18n';
import { joined, phoneText } from '../../i18n/format';

interface Props {
  customer: Customer;
  onPress?: () => void;
  trailing?: ReactNode;
}

/** A customer inside a form or a card. */
export default function CustomerRow({ customer: { name, phone, archived }, ...row }: Props): ReactElement {
  const detail = joined(phone && phoneText(phone), archived && t('filter.archived'));
  return <Row flush icon="person-outline" title={name} detail={detail} {...row} />;
}
