import { Fragment, type ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Labelled from '../../components/Labelled';
import Row from '../../components/Row';
import { openSheet } from '../../components/sheets';
import Stepper from '../../components/Stepper';
import type { Form } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import type { CartLine } from './cart';
import CartPicker from './CartPicker';

export default function CartField({ form }: { form: Form<{ lines: CartLine[] }> }): ReactElement {
  const { money } = useFormat();
  const { lines } = form.values;
  const setQty = (changed: CartLine, qty: string): void =>
    form.set({
      lines: lines.flatMap((line) =>
        line !== changed ? line : qty === '0' ? [] : { ...line, qty, refusal: undefined },
      ),
    });
  return (
    <Labelled label={t('cart')} required error={form.errorAt('lines')}>
      {lines.map((line, index) => {
        const error = form.errorAt(`lines.${index}.qty`) ?? form.errorAt(`lines.${index}.itemId`) ?? line.refusal;
        return (
          <Fragment key={line.id ?? line.itemId}>
            <Row
              flush
              title={line.name}
              detail={money(line.unitPriceCents)}
              trailing={<Stepper label={line.name} least={0} value={line.qty} onChange={(qty) => setQty(line, qty)} />}
            />
            {error && (
              <Banner
                tone="danger"
                text={error}
                action={<Button small look="quietDanger" label={t('remove')} onPress={() => setQty(line, '0')} />}
              />
            )}
          </Fragment>
        );
      })}
      <Button
        look="outlined"
        icon="add"
        label={t('addToCart')}
        onPress={() => openSheet(<CartPicker initial={lines} onChange={(more) => form.set({ lines: more })} />)}
      />
    </Labelled>
  );
}
