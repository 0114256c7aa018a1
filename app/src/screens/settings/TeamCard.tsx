import { dayOf, type OpenInvite } from '@repair-shop/core';
import { useCallback, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { openSheet } from '../../components/sheets';
import Text from '../../components/Text';
import { showNotice } from '../../components/Toasts';
import { useRecords, useShop } from '../../data/records';
import { useRemote } from '../../data/remote';
import { useEditing } from '../../hooks/useEditing';
import { t } from '../../i18n';
import { formatDay, isolated, joined } from '../../i18n/format';
import { failureText } from '../../i18n/problems';
import InviteSheet from './InviteSheet';
import MemberSheet from './MemberSheet';

export default function TeamCard(): ReactElement {
  const { api } = useSync();
  const { timeZone } = useShop();
  const { edit } = useEditing();
  const members = useRecords('member');
  const load = useCallback(
    () => api.call<{ items: OpenInvite[] }>({ url: '/members/invites', expect: 'items' }),
    [api],
  );
  // A new member has used up an invite.
  const invites = useRemote(load, members.length);
  const withdraw = (id: string): void => {
    api
      .call({ method: 'DELETE', url: `/members/invites/${id}`, expect: 'ok' })
      .catch((error: unknown) => showNotice(failureText(error)))
      .finally(invites.retry);
  };
  const askToWithdraw = ({ id, name }: OpenInvite): void =>
    openSheet(
      <ConfirmSheet
        title={t('withdrawInvite')}
        detail={t('withdrawInviteDetail', { name: isolated(name) })}
        confirm={t('withdrawInvite')}
        onConfirm={() => withdraw(id)}
      />,
    );
  return (
    <Card
      title={t('team')}
      action={
        <Button
          small
          look="quiet"
          icon="add"
          label={t('invite')}
          onPress={() => edit(<InviteSheet onInvited={invites.retry} />)}
        />
      }
    >
      {members.map((member) => (
        <Row
          key={member.id}
          flush
          icon="person-outline"
          title={member.name}
          detail={joined(t(`role.${member.role}`), !member.active && t('access.off'))}
          onPress={() => openSheet(<MemberSheet member={member} />)}
        />
      ))}
      {invites.data?.items.map((invite) => (
        <Row
          key={invite.id}
          flush
          icon="mail-outline"
          title={invite.name}
          detail={joined(
            t(`role.${invite.role}`),
            t('invitedUntil', { date: formatDay(dayOf(invite.expiresAt, timeZone)) }),
          )}
          trailing={
            <IconButton
              icon="trash-outline"
              label={`${t('withdrawInvite')} ${invite.name}`}
              onPress={() => askToWithdraw(invite)}
            />
          }
        />
      ))}
      {invites.status === 'unreachable' && (
        <Text size="secondary" tone="muted">
          {t('invitesNeedServer')}
        </Text>
      )}
    </Card>
  );
}
