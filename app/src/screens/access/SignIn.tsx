import { LIMITS } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Banner from '../../components/Banner';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Page from '../../components/Page';
import SubmitBar from '../../components/SubmitBar';
import Text from '../../components/Text';
import { remember, signIn, signUp, useSession } from '../../data/session';
import { asksForServer } from '../../device/host';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';

export default function SignIn(): ReactElement {
  const { device, ended } = useSession();
  const [isNew, setIsNew] = useState(false);
  const [forgot, setForgot] = useState(false);
  const form = useForm({
    initial: { serverUrl: device.serverUrl, name: '', email: '', password: '', inviteCode: '' },
    save: ({ serverUrl, ...account }, key) =>
      isNew ? signUp(serverUrl, account, key) : signIn(serverUrl, { email: account.email, password: account.password }),
  });
  const other = device.locale === 'en' ? 'ar' : 'en';
  return (
    <Page
      title={t('appName')}
      body="form"
      onBack={null}
      actions={
        <Button small look="quiet" label={t(`locale.${other}`)} onPress={() => void remember({ locale: other })} />
      }
    >
      <Box className="gap-1">
        <Text size="heading" weight="bold">
          {t(isNew ? 'signUpTitle' : 'signInTitle')}
        </Text>
        <Text tone="muted">{t(isNew ? 'signUpDetail' : 'signInDetail')}</Text>
      </Box>
      {ended && (
        <Banner
          tone="warn"
          text={`${t(`refusal.${ended.reason}`)}. ${ended.unsent ? t('unsentKept', { count: ended.unsent }) : ''}`}
        />
      )}
      {asksForServer && (
        <Field label={t('serverAddress')} required kind="address" placeholder="https://" {...form.field('serverUrl')} />
      )}
      {isNew && <Field label={t('yourName')} kind="name" {...form.field('name')} />}
      <Field label={t('email')} required kind="email" {...form.field('email')} />
      <Field
        label={t('password')}
        required
        kind={isNew ? 'newPassword' : 'password'}
        hint={isNew ? t('passwordHint', { min: LIMITS.passwordMin }) : undefined}
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {isNew && <Field label={t('inviteCode')} kind="code" hint={t('inviteCodeHint')} {...form.field('inviteCode')} />}
      <SubmitBar form={form} submitLabel={t(isNew ? 'signUp' : 'signIn')} />
      <Button look="quiet" label={t(isNew ? 'haveAccount' : 'needAccount')} onPress={() => setIsNew(!isNew)} />
      {!isNew && !forgot && <Button small look="quiet" label={t('forgotPassword')} onPress={() => setForgot(true)} />}
      {!isNew && forgot && <Banner tone="primary" text={t('whoResetsPassword')} />}
    </Page>
  );
}
