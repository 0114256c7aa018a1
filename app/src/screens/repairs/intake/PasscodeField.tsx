import type { ReactElement } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import Field from '../../../components/Field';
import type { Form } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import type { RepairValues } from './values';

export default function PasscodeField({ form, isSet }: { form: Form<RepairValues>; isSet?: boolean }): ReactElement {
  const { passcodeNote, erasesPasscode } = form.values;
  const hint = erasesPasscode && !passcodeNote ? 'intake.passcodeGoes' : isSet ? 'passcodeReplace' : 'passcodeHint';
  return (
    <Field label={t('field.passcodeNote')} kind="exact" hint={t(hint)} {...form.field('passcodeNote')}>
      {isSet && !passcodeNote && (
        <ChipRow>
          <Chip
            role="checkbox"
            label={t('erasePasscode')}
            chosen={erasesPasscode}
            onPress={() => form.set({ erasesPasscode: !erasesPasscode })}
          />
        </ChipRow>
      )}
    </Field>
  );
}
