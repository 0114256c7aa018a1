import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { closeSheet } from '../../components/sheets';
import { showDone } from '../../components/Toasts';
import { changePassword } from '../../data/session';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';

export default function PasswordSheet(): ReactElement {
  const sync = useSync();
  const form = useForm({
    initial: { password: '', newPassword: '' },
    save: (values) => changePassword(sync, values),
    onSaved() {
      closeSheet();
      showDone(t('saved'));
    },
  });
  return (
    <FormSheet title={t('changePassword')} form={form} submitLabel={t('save')}>
      <Field label={t('currentPassword')} required kind="password" {...form.field('password')} />
      <Field
        label={t('newPassword')}
        required
        kind="newPassword"
        hint={t('newPasswordHint')}
        {...form.field('newPassword')}
      />
    </FormSheet>
  );
}
