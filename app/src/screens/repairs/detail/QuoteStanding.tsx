import { isCollectable, isOpen, QUOTE_ANSWERS, type QuoteState, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../../components/Button';
import Line from '../../../components/Line';
import { newId } from '../../../device/ids';
import { useEditing } from '../../../hooks/useEditing';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n/index';
import ButtonGrid from '../ButtonGrid';
import QuoteSheet from '../money/QuoteSheet';
import UnrepairedSheet from '../moves/UnrepairedSheet';
import { QUOTE_TONES } from '../order-text';
import { useTapWrite } from '../useTapWrite';

/** The latest quote's state, and what follows from it. */
export default function QuoteStanding({ repair, quote }: { repair: Repair; quote: QuoteState }): ReactElement {
  const { money } = useFormat();
  const { edit } = useEditing();
  const write = useTapWrite();
  const isLive = isOpen(repair) && !repair.unrepaired;
  return (
    <>
      <Line label={t(`quoteState.${quote.state}`)} value={money(quote.cents)} tone={QUOTE_TONES[quote.state]} />
      {isLive && quote.state === 'waiting' && (
        <ButtonGrid>
          {QUOTE_ANSWERS.map((answer) => (
            <Button
              key={answer}
              small
              look="outlined"
              icon={answer === 'accepted' ? 'checkmark' : 'close'}
              label={t(`answer.${answer}`)}
              onPress={() =>
                write({
                  action: 'addRepairEvent',
                  input: { repairId: repair.id, id: newId(), kind: 'quote', answer, amountCents: quote.cents },
                })
              }
            />
          ))}
        </ButtonGrid>
      )}
      {isLive && quote.state === 'declined' && !isCollectable(repair) && (
        <ButtonGrid>
          <Button
            small
            look="outlined"
            label={t('action.returnUnrepaired')}
            onPress={() => edit(<UnrepairedSheet repair={repair} />)}
          />
          <Button small look="outlined" label={t('quoteAgain')} onPress={() => edit(<QuoteSheet repair={repair} />)} />
        </ButtonGrid>
      )}
    </>
  );
}
