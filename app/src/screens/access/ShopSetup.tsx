import { actions } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Meter from '../../components/Meter';
import Page from '../../components/Page';
import { openSheet } from '../../components/sheets';
import SubmitBar from '../../components/SubmitBar';
import Text from '../../components/Text';
import { useIsExpired } from '../../data/records';
import { signOut } from '../../data/session';
import { deviceRegion } from '../../device/region';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import LanguageChoice from '../settings/LanguageChoice';
import LookChoices from '../settings/LookChoices';
import ProfileFields from '../settings/ProfileFields';
import UpgradeSheet from '../settings/UpgradeSheet';
import JoinSheet from './JoinSheet';

const STEPS = ['language', 'shop', 'look'] as const;

export default function ShopSetup(): ReactElement {
  const sync = useSync();
  const expired = useIsExpired();
  const [index, setIndex] = useState(0);
  const form = useWriteForm({
    initial: { name: '', ...deviceRegion() },
    writes: (input) => [{ action: 'editShop', input }],
    onSaved: () => undefined,
  });
  const step = STEPS[index] ?? 'look';
  const next = (): void => {
    // Saving the name ends the setup, so it is tried early only to show what is wrong.
    const incomplete = step === 'shop' && !actions.editShop.input.safeParse(form.values).success;
    if (step === 'look' || incomplete) form.submit();
    else setIndex(index + 1);
  };
  const leave = <Button small look="quiet" label={t('signOut')} onPress={() => void signOut(sync)} />;
  const join = <Button look="quiet" label={t('haveInviteCode')} onPress={() => openSheet(<JoinSheet />)} />;
  if (expired) {
    return (
      <Page
        title={t('setup')}
        body="form"
        onBack={null}
        actions={leave}
        footer={<Button label={t('upgrade')} onPress={() => openSheet(<UpgradeSheet />)} />}
      >
        <Banner tone="warn" text={t('setupExpired')} />
        {join}
      </Page>
    );
  }
  return (
    <Page
      title={t('setup')}
      body="form"
      onBack={index > 0 ? () => setIndex(index - 1) : null}
      actions={leave}
      footer={<SubmitBar form={{ ...form, submit: next }} submitLabel={t(step === 'look' ? 'finish' : 'continue')} />}
    >
      <Meter label={t('setup')} filled={(index + 1) / STEPS.length} />
      <Text size="heading" weight="bold">
        {t(`setup.${step}`)}
      </Text>
      {step === 'language' && <LanguageChoice />}
      {step === 'shop' && <ProfileFields form={form} />}
      {step === 'look' && <LookChoices />}
      {step !== 'look' && join}
    </Page>
  );
}
