import { partCharge, type RepairPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../../components/Choices';
import type { Bound } from '../../../hooks/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { countedName } from '../wanted/want-text';

const FATES = ['return', 'keep'] as const;

/** The value is the ids of the parts to keep. */
interface Props extends Bound<string[]> {
  parts: readonly RepairPart[];
}

export default function PartFateChoices({ parts, value, onChange }: Props): ReactElement[] {
  const { money } = useFormat();
  return parts.map((part) => (
    <Choices
      key={part.id}
      label={joined(countedName(part), money(partCharge(part)))}
      hint={t('partNotNeeded')}
      options={FATES}
      value={value.includes(part.id) ? 'keep' : 'return'}
      labelOf={(fate) => t(`partFate.${fate}`)}
      onChange={(fate) => onChange(fate === 'keep' ? [...value, part.id] : value.filter((id) => id !== part.id))}
    />
  ));
}
