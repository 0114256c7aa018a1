export * from './actions/action';
export * from './actions/draft';
export { alertsAt, alertSourceId, READY_ALERT_MS, remindersAfter, type Reminder } from './alerts/alerts';
// By name, so that the app builds the actions' schemas only after its first screen.
export { actions, type ActionInput, type ActionName } from './catalogue';
export { EDITABLE_TYPES, lostValuesOf, writeUsing } from './conflicts/lost-values';
export { refundMethods } from './customers/cash';
export { isErased } from './customers/customers';
export { dueType, installmentStatusOn, isCancelledDue, oldestDueFirst, outstanding, type Due } from './customers/dues';
export * from './doubts';
export * from './input/check';
export * as fields from './input/fields';
export * from './input/limits';
export * from './input/phone';
export * from './input/refusal';
export * from './input/typed-number';
export * from './input/typed-text';
export * from './lists';
export * from './money/currency';
export { sum } from './money/sums';
export { isVoidable, isVoidableOn } from './payments/payments';
export * from './records/books';
export * from './records/choices';
export * from './records/descriptions';
export * from './records/ids';
export * from './records/schemas';
export * from './records/sorting';
export * from './records/tables';
export { adjustmentOutcome } from './repairs/adjustments';
export { deliveryOutcome, type Tender } from './repairs/closing';
export { likelyOutcome } from './repairs/findings';
export { holdTimes, msOnHold } from './repairs/holds';
export * from './repairs/imei';
export { moneyLines, type MoneyLine } from './repairs/money';
export { partsToAskAbout } from './repairs/parts';
export { mayRemovePhoto } from './repairs/photos';
export {
  chargesFor,
  isUnpriced,
  lacksLabor,
  passedPrice,
  proposedPrice,
  quoteState,
  toldPrice,
  type QuoteState,
  type ToldPrice,
} from './repairs/price';
export * from './repairs/stages';
export * from './repairs/standing';
export * from './repairs/suggestions';
export * from './repairs/to-order';
export * from './repairs/totals';
export * from './repairs/warranty';
export * from './reports/figures';
export * from './reports/tallies';
export { returnable, returnOutcome } from './sales/returns';
export { linesTotal } from './sales/sales';
export * from './sales/schedule';
export * from './search';
export * from './shop/access';
export * from './shop/account-calls';
export { logoUrlOf } from './shop/actions';
export * from './shop/founding';
export * from './shop/plan';
export { averageCost, isLow } from './stock/movements';
export { skuKeyOf } from './stock/sku';
export * from './sync';
export * from './time/days';
