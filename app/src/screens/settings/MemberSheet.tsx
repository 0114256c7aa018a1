import { actions, checked, derivedId, ROLES, type Member } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Choices from '../../components/Choices';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import { closeSheet } from '../../components/sheets';
import { useForm } from '../../hooks/useForm';
import { changedFields } from '../../hooks/useWriteForm';
import { t } from '../../i18n';

const ACCESS = ['on', 'off'] as const;

/** Sent at once, never queued: shutting someone out must not wait on this phone's signal unnoticed. */
export default function MemberSheet({ member }: { member: Member }): ReactElement {
  const sync = useSync();
  const form = useForm({
    initial: {
      name: member.name,
      role: member.role,
      active: (member.active ? 'on' : 'off') as (typeof ACCESS)[number],
    },
    async save({ name, role, active }, key) {
      const changed = changedFields(member, { name, role, active: active === 'on' });
      checked(actions.editMember.input, { id: member.id, ...changed });
      const data = { ...changed, updatedAt: sync.replica.clock.now() };
      await sync.api.call({
        method: 'PATCH',
        url: `/shops/${member.shopId}/members/${member.id}`,
        data,
        headers: { 'Idempotency-Key': derivedId(key, data.updatedAt) },
        expect: 'record',
      });
    },
    onSaved: closeSheet,
  });
  return (
    <FormSheet title={member.name} form={form} submitLabel={t('save')}>
      <Field label={t('field.name')} required kind="name" {...form.field('name')} />
      <Choices label={t('field.role')} options={ROLES} labelOf={(role) => t(`role.${role}`)} {...form.field('role')} />
      <Choices
        label={t('field.active')}
        options={ACCESS}
        labelOf={(access) => t(`access.${access}`)}
        {...form.field('active')}
      />
    </FormSheet>
  );
}
