import type { Customer } from '@repair-shop/core';
import { useCallback, useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import EmptyList from '../../components/EmptyList';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import { useCount, useList } from '../../data/lists';
import { useEditing } from '../../hooks/useEditing';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { phoneText } from '../../i18n/format';
import { go } from '../../navigation/go';
import CustomerSheet from './CustomerSheet';

type Filter = 'owing' | 'archived';

export default function Customers(): ReactElement {
  const [q, setQ] = useState('');
  const [filter, setFilter] = useState<Filter>();
  const { edit } = useEditing();
  const { money } = useFormat();
  const list = useList('customer', { q, filters: filter && { [filter]: true } });
  const owingCount = useCount('customer', { owing: true });
  const toggle = (name: Filter): void => setFilter(filter === name ? undefined : name);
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
    <Box className="flex-1">
      <ListBar addLabel={t('newCustomer')} onAdd={() => edit(<CustomerSheet />)}>
        <SearchBox label={t('nameOrPhone')} value={q} onChange={setQ} />
      </ListBar>
      <ChipRow inset>
        <Chip
          role="checkbox"
          label={t('owes')}
          count={owingCount ?? undefined}
          chosen={filter === 'owing'}
          onPress={() => toggle('owing')}
        />
        <Chip
          role="checkbox"
          label={t('filter.archived')}
          chosen={filter === 'archived'}
          onPress={() => toggle('archived')}
        />
      </ChipRow>
      <RecordList
        {...list}
        renderRow={renderRow}
        empty={<EmptyList icon="people-outline" narrowed={Boolean(q || filter)} noneYet={t('noCustomers')} />}
      />
    </Box>
  );
}
