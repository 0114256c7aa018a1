import type { Wordings } from './wording';

export const sync = {
  offline: ['Offline', 'غير متصل'],
  asOf: ['As of {{time}}, with this device’s unsent changes', 'حتى {{time}}، مع تغييرات هذا الجهاز غير المرسلة'],
  waitingCount: ['{{count}} waiting', 'بالانتظار: {{count}}'],
  attentionCount: [
    { one: '{{count}} needs attention', other: '{{count}} need attention' },
    {
      zero: 'لا شيء للمراجعة',
      one: 'تغيير يحتاج مراجعة',
      two: 'تغييران يحتاجان مراجعة',
      few: '{{count}} تغييرات تحتاج مراجعة',
      many: '{{count}} تغييرًا يحتاج مراجعة',
      other: '{{count}} تغيير يحتاج مراجعة',
    },
  ],
  unsentKept: [
    {
      one: '{{count}} change has not been sent. It stays on this device until you sign in again.',
      other: '{{count}} changes have not been sent. They stay on this device until you sign in again.',
    },
    {
      zero: 'لا تغييرات معلّقة.',
      one: 'تغيير واحد لم يُرسل، وسيبقى على الجهاز حتى تسجّل الدخول.',
      two: 'تغييران لم يُرسلا، وسيبقيان على الجهاز حتى تسجّل الدخول.',
      few: '{{count}} تغييرات لم تُرسل، وستبقى على الجهاز حتى تسجّل الدخول.',
      many: '{{count}} تغييرًا لم يُرسل، وستبقى على الجهاز حتى تسجّل الدخول.',
      other: '{{count}} تغيير لم يُرسل، وستبقى على الجهاز حتى تسجّل الدخول.',
    },
  ],
  sendingProgress: ['Sent {{sent}} of {{total}}', 'أُرسل {{sent}} من {{total}}'],
  unsent: ['Unsent changes', 'تغييرات لم تُرسل'],
  allSent: ['Everything is sent', 'تم إرسال كل شيء'],
  sendNow: ['Send now', 'إرسال الآن'],
  sendAgain: ['Send again', 'إعادة الإرسال'],
  needsAttention: ['Needs attention', 'يحتاج مراجعة'],
  heldBack: ['Waits for an earlier change', 'ينتظر تغييرًا سابقًا'],
  waitingToSend: ['Waiting to be sent', 'بانتظار الإرسال'],
  correct: ['Correct', 'تصحيح'],
  discardWrite: ['This change will never reach the shop’s records.', 'لن يصل هذا التغيير إلى سجلات المحل.'],
  'notice.conflict': ['{{subject}} was also edited on another device', 'عُدّل {{subject}} من جهاز آخر أيضًا'],
  'notice.refused': ['Needs attention: {{subject}}', 'يحتاج مراجعة: {{subject}}'],
  bothKept: ['Both edits were kept.', 'حُفظ التعديلان.'],
  valueLost: ['{{field}}: kept {{kept}}, not {{lost}}', '{{field}}: اعتُمد {{kept}} بدل {{lost}}'],
  unreachable: [
    'The server did not answer. Check the connection and try again.',
    'لم يستجب الخادم. تحقق من الاتصال وحاول مجددًا.',
  ],
  needsServer: ['This needs the server, which cannot be reached.', 'يتطلب هذا اتصالًا بالخادم.'],
  olderNeedServer: [
    'Older records are on the server, which cannot be reached.',
    'السجلات الأقدم على الخادم، ولا يمكن الوصول إليه الآن.',
  ],
  storageFull: ['Not saved: this device’s storage is full.', 'لم يُحفظ: ذاكرة الجهاز ممتلئة.'],
} satisfies Wordings;
