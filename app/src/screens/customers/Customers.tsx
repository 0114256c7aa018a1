import type { Customer } from '@repair-shop/core';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import { useList } from '../../data/lists';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { phoneText } from '../../i18n/format';
import { go } from '../../navigation/go';
import { useEditing } from '../../hooks/useEditing';
import CustomerSheet from './CustomerSheet';

export default function Customers(): ReactElement {
  const [q, setQ] = useState('');
  const [{ edit }, { money }] = [useEditing(), useFormat()];
  const list = useList('customer', { q, match: { archived: false } });
  const renderRow = useCallback(
    ({ id, name, phone, owedCents }: Customer) => (
      <Row
        icon="person-outline"
        title={name}
        detail={phone ? phoneText(phone) : undefined}
        {...(owedCents > 0 && { value: money(owedCents), valueNote: t('owes') })}
        onPress={() => go('CustomerDetail', { id })}
      />
    ),
    [money],
  );
  return (
    <View className="flex-1">
      <ListBar addLabel={t('newCustomer')} onAdd={() => edit(<CustomerSheet />)}>
        <SearchBox label={t('nameOrPhone')} value={q} onChange={setQ} />
      </ListBar>
      <RecordList
        {...list}
        renderRow={renderRow}
        empty={
          <EmptyState icon="people-outline" title={t(q ? 'nothingFound' : 'noCustomers')} detail={t('addWithPlus')} />
        }
      />
    </View>
  );
}
