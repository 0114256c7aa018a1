import type { ReactElement } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import Text from '../../components/Text';
import { useList, type Listed } from '../../data/lists';
import { t } from '../../i18n';
import { useEditing } from '../../hooks/useEditing';
import SaleRow from './SaleRow';

const renderRow = (sale: Listed<'sale'>): ReactElement => <SaleRow sale={sale} />;

export default function Sales(): ReactElement {
  const [{ start }, list] = [useEditing(), useList('sale')];
  return (
    <View className="flex-1">
      <ListBar addLabel={t('newSale')} onAdd={() => start('NewSale')}>
        <Text size="title" weight="medium">
          {t('tab.Sales')}
        </Text>
      </ListBar>
      <RecordList
        {...list}
        renderRow={renderRow}
        empty={<EmptyState icon="cart-outline" title={t('noSales')} detail={t('addWithPlus')} />}
      />
    </View>
  );
}
