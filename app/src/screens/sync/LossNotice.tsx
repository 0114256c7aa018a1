import { writeUsing, type FieldValue } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../components/Button';
import Line from '../../components/Line';
import Text from '../../components/Text';
import { useShop, useShopState } from '../../data/records';
import { useWrite } from '../../hooks/useWrite';
import type { Write } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import { fieldLabel, valueText } from '../../i18n/fields';
import { joined, orderTitle } from '../../i18n/format';
import type { Loss } from './losses';
import Notice from './Notice';

interface Props {
  loss: Loss;
  /** Away from the record's own screen, the notice says which record it is about. */
  named?: boolean;
}

export default function LossNotice({ loss: { type, record, value }, named }: Props): ReactElement {
  const shop = useShop();
  const tables = useShopState((state) => state.tables);
  const write = useWrite();
  const { field, kept, lost } = value;
  const shown = (either: FieldValue): string => valueText(field, either, tables, shop);
  const repair = tables.repair.get('repairId' in record ? record.repairId : record.id);
  const name = repair ? orderTitle(repair) : 'name' in record ? record.name : 'category' in record && record.category;
  const using = writeUsing(type, record, value) as Write | null;
  return (
    <Notice
      tone="warn"
      icon="git-compare-outline"
      title={t('editedTwice')}
      actions={
        <>
          {using && <Button small look="outlined" label={t('useLostValue')} onPress={() => void write(using)} />}
          <Button
            small
            look="quiet"
            label={t('dismissNotice')}
            onPress={() => void write({ action: 'dismissLostValue', input: { type, id: record.id, field } })}
          />
        </>
      }
    >
      <Text weight="medium">
        {joined(named && name, 'area' in record && t(`area.${record.area}`), fieldLabel(field))}
      </Text>
      <Line label={t('valueKept')} value={shown(kept)} />
      <Line label={t('valueNotKept')} value={shown(lost)} />
    </Notice>
  );
}
