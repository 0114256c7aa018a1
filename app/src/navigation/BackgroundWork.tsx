import { remindersAfter } from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { useSync } from '../../context/ShopContext';
import { showNotice } from '../components/Toasts';
import { useLogoCopy } from '../data/logo';
import { useShop, useShopState } from '../data/records';
import { remember, useNotices, useSession } from '../data/session';
import { scheduleReminders, type LocalReminder } from '../device/reminders';
import { t } from '../i18n';
import { isolated } from '../i18n/format';
import { problemText } from '../i18n/problems';
import { usePhotoWork } from '../screens/repairs/photos/usePhotoWork';

/** Draws the eye to a refusal, and tells of a conflict that cost nothing. A lost value has a notice that lasts. */
function useNoticeToasts(): void {
  const unseen = useNotices((state) => state.unseen);
  useEffect(() => {
    if (unseen.length === 0) return;
    useNotices.setState({ unseen: [] });
    const notice = unseen.find((one) => one.kind === 'refused' || one.lostValues.length === 0);
    if (!notice) return;
    const subject = isolated(notice.write.subject || t(`action.${notice.write.action}`));
    const detail = notice.kind === 'refused' ? problemText(notice.problem) : t('bothKept');
    showNotice(t(`notice.${notice.kind}`, { subject }), detail);
  }, [unseen]);
}

/** Lets the screen be drawn first. */
const REMIND_AFTER_MS = 500;
const scheduling = new Mutex();

/** One rebuild at a time, and only the latest of those that wait. */
function remind(reminders: LocalReminder[]): void {
  scheduling.cancel();
  // The alerts centre lists the same installments, so a refusal by the phone loses nothing.
  scheduling.runExclusive(() => scheduleReminders(reminders)).catch(() => undefined);
}

// Not on unmounting: Android also tears the screens down when the user backs out of the app.
useSession.subscribe(({ sync }, before) => before.sync && !sync && remind([]));

function useReminders(): void {
  const { replica } = useSync();
  const { timeZone } = useShop();
  // Rebuilt from a part of the installments, the reminders would lose the rest.
  const installments = useShopState(({ complete, tables }) => complete.has('installment') && tables.installment);
  useEffect(() => {
    if (!installments) return;
    const timer = setTimeout(() => {
      const due = remindersAfter(installments.values(), replica.clock.now(), timeZone);
      remind(due.map(({ at, count }) => ({ at, title: t('dueToday'), body: t('installmentsDue', { count }) })));
    }, REMIND_AFTER_MS);
    return () => clearTimeout(timer);
  }, [installments, replica, timeZone]);
}

/** What goes on whichever screen is open. */
export default function BackgroundWork(): null {
  const { locale } = useShop();
  useNoticeToasts();
  useReminders();
  useLogoCopy();
  usePhotoWork();
  useEffect(() => void remember({ locale }), [locale]);
  return null;
}
