import { dayOf, MINUTE_MS, planStatusAt, trialDaysLeft } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Line from '../../components/Line';
import Page from '../../components/Page';
import Row from '../../components/Row';
import { openSheet } from '../../components/sheets';
import Text from '../../components/Text';
import { showNotice } from '../../components/Toasts';
import { useNow, useRecords, useShop } from '../../data/records';
import { handOverFile } from '../../device/files';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { failureText } from '../../i18n/problems';
import AccountButtons from './AccountButtons';
import InviteSheet from './InviteSheet';
import LanguageChoice from './LanguageChoice';
import LookChoices from './LookChoices';
import MemberSheet from './MemberSheet';
import ProfileSheet from './ProfileSheet';
import UpgradeSheet from './UpgradeSheet';
import { useEditing } from '../../hooks/useEditing';

const WORKBOOK = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const EXPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export default function Settings(): ReactElement {
  const [sync, shop, now, members] = [useSync(), useShop(), useNow(), useRecords('member')];
  const { edit } = useEditing();
  const [exporting, setExporting] = useState(false);
  const plan = planStatusAt(shop, now);
  const exportAll = (): void => {
    if (exporting) return;
    setExporting(true);
    sync
      .call<ArrayBuffer>({ url: '/export?format=xlsx', expect: 'bytes', timeout: EXPORT_TIMEOUT_MS })
      .then((bytes) => handOverFile(`repair-shop-${dayOf(now, shop.timeZone)}.xlsx`, WORKBOOK, bytes))
      .catch((error: unknown) => showNotice(failureText(error)))
      .finally(() => setExporting(false));
  };
  return (
    <Page title={t('settings')}>
      <Card
        title={t('shopProfile')}
        action={<Button small look="quiet" label={t('edit')} onPress={() => edit(<ProfileSheet shop={shop} />)} />}
      >
        <Line label={t('shopName')} value={shop.name} />
        <Line label={t('field.currency')} value={shop.currency} />
        <Line label={t('field.timeZone')} value={shop.timeZone} />
      </Card>
      <Card>
        <LookChoices />
      </Card>
      <Card title={t('field.locale')}>
        <LanguageChoice />
      </Card>
      <Card
        title={t('team')}
        action={<Button small look="quiet" icon="add" label={t('invite')} onPress={() => edit(<InviteSheet />)} />}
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
      </Card>
      <Card
        title={t('subscription')}
        action={
          plan !== 'active' && (
            <Button small look="quiet" label={t('upgrade')} onPress={() => openSheet(<UpgradeSheet />)} />
          )
        }
      >
        <Text>{joined(t(`plan.${plan}`), plan === 'trial' && t('daysLeft', { count: trialDaysLeft(shop, now) }))}</Text>
      </Card>
      <Button look="outlined" icon="download-outline" label={t('exportAll')} busy={exporting} onPress={exportAll} />
      <AccountButtons />
    </Page>
  );
}
