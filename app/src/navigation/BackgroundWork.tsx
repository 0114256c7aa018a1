import { remindersAfter } from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { useEffect } from 'react';
import { useSync } from '../../context/ShopContext';
import { showNotice } from '../components/Toasts';
import { useLogoCopy } from '../data/logo';
import { useShop, useTable } from '../data/records';
import { remember, useNotices, useSession } from '../data/session';
import { scheduleReminders, type LocalReminder } from '../device/reminders';
import { t } from '../i18n';
import { fieldLabel, valueText } from '../i18n/fields';
import { isolated, joined } from '../i18n/format';
import { problemText } from '../i18n/problems';
import { usePhotoWork } from '../screens/repairs/photos/usePhotoWork';

function useNoticeToasts(): void {
  const { replica } = useSync();
  const shop = useShop();
  const unseen = useNotices((state) => state.unseen);
  useEffect(() => {
    const last = unseen.at(-1);
    if (!last) return;
    const { tables } = replica.store.getState();
    const lines = unseen.flatMap((notice) => {
      const about = unseen.length > 1 && notice.write.subject;
      if (notice.kind === 'refused') return joined(about, problemText(notice.problem));
      if (notice.lostValues.length === 0) return joined(about, t('bothKept'));
      return notice.lostValues.map(({ field, kept, lost }) =>
        joined(
          about,
          t('valueLost', {
            field: fieldLabel(field),
            kept: valueText(field, kept, tables, shop),
            lost: valueText(field, lost, tables, shop),
          }),
        ),
      );
    });
    const subject = isolated(last.write.subject || t(`action.${last.write.action}`));
    showNotice(t(`notice.${last.kind}`, { subject }), lines.join('\n'));
    useNotices.setState({ unseen: [] });
  }, [unseen, replica, shop]);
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
  const installments = useTable('installment');
  useEffect(() => {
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
