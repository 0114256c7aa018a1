import { billOf, isCollectable, proposedPrice, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Checkbox from '../../../components/Checkbox';
import FormSheet from '../../../components/FormSheet';
import { closeSheet, replaceSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { useRecords } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import { findingText } from '../../../slips/message';
import WhatsAppSheet from '../sheets/WhatsAppSheet';

export default function QuoteSheet({ repair }: { repair: Repair }): ReactElement {
  const repairId = repair.id;
  const format = useFormat();
  const findings = useRecords('repairFinding', { repairId, outcome: 'open' });
  const form = useWriteForm({
    initial: {
      amountCents: format.typed(
        repair.openQuoteCents ?? repair.declinedCents ?? Math.max(billOf(repair), proposedPrice(repair)),
      ),
      messages: false,
      holds: !repair.hold && !isCollectable(repair),
    },
    writes: ({ amountCents, holds }, typed, id) => [
      {
        action: 'addRepairEvent',
        input: { repairId, id: id(), kind: 'quote', amountCents: typed.amount(amountCents, 'amountCents') },
      },
      holds && { action: 'holdRepair', input: { repairId, reason: 'customer' } },
    ],
    onSaved: (): void =>
      form.values.messages ? replaceSheet(<WhatsAppSheet repair={repair} first="quote" />) : closeSheet(),
  });
  return (
    <FormSheet title={t('giveQuote')} form={form} submitLabel={t(form.values.messages ? 'saveAndMessage' : 'save')}>
      {findings.length > 0 && (
        <Box className="gap-1 rounded-tile bg-field p-3">
          {findings.map((finding) => (
            <Text key={finding.id} size="secondary">
              {findingText(finding)}
            </Text>
          ))}
        </Box>
      )}
      <AmountField
        label={t('field.amountCents')}
        required
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('amountCents')}
      />
      <Box>
        <Checkbox label={t('quoteByWhatsApp')} {...form.field('messages')} />
        {repair.hold !== 'customer' && <Checkbox label={t('holdForAnswer')} {...form.field('holds')} />}
      </Box>
    </FormSheet>
  );
}
