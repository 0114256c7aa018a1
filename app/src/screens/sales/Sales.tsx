import { useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import EmptyList from '../../components/EmptyList';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import SearchBox from '../../components/SearchBox';
import { useList, type Listed } from '../../data/lists';
import { t } from '../../i18n';
import { useEditing } from '../../hooks/useEditing';
import SaleRow from './SaleRow';

const renderRow = (sale: Listed<'sale'>): ReactElement => <SaleRow sale={sale} />;

export default function Sales(): ReactElement {
  const [q, setQ] = useState('');
  const { start } = useEditing();
  const list = useList('sale', { q });
  return (
    <Box className="flex-1">
      <ListBar addLabel={t('newSale')} onAdd={() => start('NewSale')}>
        <SearchBox label={t('searchSales')} value={q} onChange={setQ} />
      </ListBar>
      <RecordList
        {...list}
        renderRow={renderRow}
        empty={<EmptyList icon="cart-outline" narrowed={q !== ''} noneYet={t('noSales')} />}
      />
    </Box>
  );
}
