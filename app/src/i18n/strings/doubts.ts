import type { Wordings } from './wording';

export const doubts = {
  'doubt.large_amount': ['{{amount}} is a very large amount.', '{{amount}} مبلغ كبير جدًا.'],
  'doubt.free_item': ['{{name}} is priced at 0.', 'سعر {{name}} صفر.'],
  'doubt.future_date': ['{{date}} is in the future.', '{{date}} تاريخ لم يأتِ بعد.'],
  'doubt.old_date': ['{{date}} is more than a year ago.', 'مضى على {{date}} أكثر من سنة.'],
  'doubt.before_debt': ['{{date}} is before this was owed.', '{{date}} يسبق تسجيل المبلغ المستحق.'],
  'doubt.past_promise': ['The promise for {{date}} has already passed.', 'موعد التسليم في {{date}} قد فات.'],
  'doubt.far_promise': ['{{date}} is more than a year away.', 'يفصلنا عن {{date}} أكثر من سنة.'],
} satisfies Wordings;
