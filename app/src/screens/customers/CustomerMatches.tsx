import type { Customer } from '@repair-shop/core';
import type { ReactElement } from 'react';
import LoadState from '../../components/LoadState';
import ShortList from '../../components/ShortList';
import { useList } from '../../data/lists';
import CustomerRow from './CustomerRow';

const AT_FIRST = 4;

interface Props {
  q: string;
  exceptId?: string;
  onPick: (customer: Customer) => void;
}

/** The customers that a search finds, the exact ones first. */
export default function CustomerMatches({ q, exceptId, onPick }: Props): ReactElement {
  const list = useList('customer', { q });
  return (
    <>
      <ShortList
        {...list}
        rows={list.rows.filter(({ id }) => id !== exceptId)}
        atFirst={AT_FIRST}
        renderRow={(customer) => <CustomerRow customer={customer} onPress={() => onPick(customer)} />}
      />
      <LoadState {...list} partial />
    </>
  );
}
