import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { joinShop } from '../../data/session';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';

/** For someone who was invited and signed up without the code. */
export default function JoinSheet(): ReactElement {
  const sync = useSync();
  const form = useForm({ initial: { inviteCode: '' }, save: ({ inviteCode }) => joinShop(sync, inviteCode) });
  return (
    <FormSheet title={t('haveInviteCode')} form={form} submitLabel={t('joinShop')}>
      <Field
        label={t('inviteCode')}
        required
        autoFocus
        kind="code"
        hint={t('joinHint')}
        onSubmitEditing={form.submit}
        {...form.field('inviteCode')}
      />
    </FormSheet>
  );
}
