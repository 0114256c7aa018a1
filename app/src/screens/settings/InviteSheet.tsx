import { accountInputs, checked, ROLES, type Role } from '@repair-shop/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Button from '../../components/Button';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { showDone } from '../../components/Toasts';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { latin } from '../../i18n/format';

export default function InviteSheet({ onInvited }: { onInvited: () => void }): ReactElement {
  const { api } = useSync();
  const [code, setCode] = useState<string>();
  const form = useForm({
    initial: { name: '', role: 'staff' as Role },
    async save(values) {
      const data = checked(accountInputs.invite, values);
      const invite = await api.call<{ code: string }>({ method: 'POST', url: '/members/invite', data, expect: 'code' });
      setCode(invite.code);
    },
    onSaved: onInvited,
  });
  if (code) {
    return (
      <Sheet
        title={t('inviteCode')}
        footer={
          <Button
            icon="copy-outline"
            label={t('copy')}
            onPress={() => void setStringAsync(code).then(() => showDone(t('copied')))}
          />
        }
      >
        <Text size="heading" weight="bold" centered selectable>
          {latin(code)}
        </Text>
        <Text tone="muted">{t('inviteHow')}</Text>
      </Sheet>
    );
  }
  return (
    <FormSheet title={t('invite')} form={form} submitLabel={t('makeCode')}>
      <Field label={t('field.name')} required kind="name" {...form.field('name')} />
      <Choices label={t('field.role')} options={ROLES} labelOf={(role) => t(`role.${role}`)} {...form.field('role')} />
    </FormSheet>
  );
}
