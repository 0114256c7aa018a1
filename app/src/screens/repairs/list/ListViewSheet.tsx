import { NO_TECHNICIAN } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Sheet from '../../../components/Sheet';
import { closeSheet } from '../../../components/sheets';
import { useRecords } from '../../../data/records';
import { t } from '../../../i18n/index';
import { SORT_LABELS, type ListView } from './view';

const SORTS = ['newest', 'waiting', 'promised'] as const;

export default function ListViewSheet({
  initial,
  onChange,
}: {
  initial: ListView;
  onChange: (view: ListView) => void;
}): ReactElement {
  const [view, setView] = useState(initial);
  const members = useRecords('member');
  const change = (changed: ListView): void => {
    setView(changed);
    onChange(changed);
  };
  return (
    <Sheet title={t('sortAndFilter')} footer={<Button label={t('done')} onPress={closeSheet} />}>
      <Choices
        label={t('sortBy')}
        options={SORTS}
        value={view.sort}
        labelOf={(sort) => t(SORT_LABELS[sort])}
        onChange={(sort) => change({ ...view, sort })}
      />
      <Choices
        label={t('field.technicianId')}
        options={['', NO_TECHNICIAN, ...members.map(({ id }) => id)]}
        value={view.technicianId}
        labelOf={(id) => members.find((member) => member.id === id)?.name ?? t(id ? 'unassigned' : 'anyTechnician')}
        onChange={(technicianId) => change({ ...view, technicianId })}
      />
    </Sheet>
  );
}
