import { fold } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import EmptyState from '../../components/EmptyState';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Sheet from '../../components/Sheet';
import { closeSheet } from '../../components/sheets';
import ShortList from '../../components/ShortList';
import { t } from '../../i18n';

const AT_FIRST = 17;

interface Place {
  /** Its codes, which a search also finds. */
  id: string;
  name: string;
}

interface Props<P> {
  title: string;
  places: P[];
  noteOf?: (place: P) => string | undefined;
  onPick: (place: P) => void;
}

export default function PlaceSheet<P extends Place>({ title, places, noteOf, onPick }: Props<P>): ReactElement {
  const [q, setQ] = useState('');
  const words = q.split(/\s+/).map(fold).filter(Boolean);
  const found = places.filter(({ id, name }) => words.every((word) => fold(`${name} ${id}`).includes(word)));
  const pick = (place: P): void => {
    closeSheet();
    onPick(place);
  };
  return (
    <Sheet title={title}>
      <SearchBox label={t('search')} value={q} onChange={setQ} />
      <Box className="min-h-96">
        <ShortList
          rows={found}
          atFirst={AT_FIRST}
          renderRow={(place) => <Row flush title={place.name} value={noteOf?.(place)} onPress={() => pick(place)} />}
        />
        {found.length === 0 && <EmptyState icon="earth-outline" title={t('nothingFound')} />}
      </Box>
    </Sheet>
  );
}
