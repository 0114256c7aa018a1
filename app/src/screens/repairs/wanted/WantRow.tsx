import type { WantedPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Row from '../../../components/Row';
import { useEditing } from '../../../hooks/useEditing';
import { countedName, expectedText } from './want-text';
import WantPill from './WantPill';
import WantSheet from './WantSheet';

export default function WantRow({ want }: { want: WantedPart }): ReactElement {
  const { edit } = useEditing();
  return (
    <Row
      flush
      title={countedName(want)}
      detail={expectedText(want)}
      trailing={<WantPill want={want} />}
      onPress={() => edit(<WantSheet want={want} />)}
    />
  );
}
