import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import { openSheet } from '../../../components/sheets';
import { t } from '../../../i18n/index';
import { useWants } from '../order-records';
import AddPartSheet from '../sheets/AddPartSheet';
import WantRow from './WantRow';

/** Inside a sheet: the parts that an order waits for, and a way to add one. */
export default function WantedList({ repair }: { repair: Repair }): ReactElement {
  const wants = useWants(repair.id);
  return (
    <Box className="gap-1">
      {wants.map((want) => (
        <WantRow key={want.id} want={want} />
      ))}
      <Button
        small
        look="outlined"
        icon="cart-outline"
        label={t('choosePart')}
        onPress={() => openSheet(<AddPartSheet repair={repair} toWaitFor />)}
      />
    </Box>
  );
}
