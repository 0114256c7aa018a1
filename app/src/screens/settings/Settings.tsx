import { planStatusAt, trialDaysLeft, type Health } from '@repair-shop/core';
import { useCallback, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import { openSheet } from '../../components/sheets';
import Text from '../../components/Text';
import { useNow, useShop } from '../../data/records';
import { useRemote } from '../../data/remote';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import RecordNotices from '../sync/RecordNotices';
import AccountButtons from './AccountButtons';
import LanguageChoice from './LanguageChoice';
import LookChoices from './LookChoices';
import RecordsCard from './RecordsCard';
import ShopCards from './ShopCards';
import TeamCard from './TeamCard';
import UpgradeSheet from './UpgradeSheet';

export default function Settings(): ReactElement {
  const { server } = useSync().api;
  const shop = useShop();
  const now = useNow();
  const plan = planStatusAt(shop, now);
  const loadHealth = useCallback(() => server.call<Health>({ url: '/health', expect: 'backupOverdue' }), [server]);
  const { data: health } = useRemote(loadHealth);
  return (
    <Page title={t('settings')}>
      <RecordNotices type="shop" id={shop.id} />
      {health?.backupOverdue && <Banner tone="warn" text={t('backupOverdue')} />}
      <ShopCards />
      <Card>
        <LookChoices />
      </Card>
      <Card title={t('field.locale')}>
        <LanguageChoice />
      </Card>
      <TeamCard />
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
      <RecordsCard health={health} />
      <AccountButtons />
    </Page>
  );
}
