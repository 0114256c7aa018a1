/**
 * Each stop is a path and the steps to take there, which name things by their strings' keys. A step taps a button
 * (`key`), another control (`[role, key]`), a card's first row (`{ row }`) or the first item offered ('pick');
 * or it types (`{ type, text }`), or scrolls (`{ see }`, 'end').
 */
export async function demoStops(owner) {
  const first = async (path, wanted = () => true) => {
    const items = await owner.list(path);
    return (items.find(wanted) ?? items[0]).id;
  };
  const order = async (status, wanted) => `/repairs/${await first(`/repairs?limit=200&status=${status}`, wanted)}`;
  const repair = await order('repairing', ({ partsCostCents, hold }) => partsCostCents > 0 && !hold);
  const ready = await order('ready', ({ hold, unrepaired }) => !hold && !unrepaired);
  const delivered = await order('delivered', ({ unrepaired }) => !unrepaired);
  const held = await order('diagnosing', ({ hold }) => hold === 'customer');
  const waiting = `/repairs/${(await owner.list('/wanted-parts'))[0].repairId}`;
  const item = `/inventory/${await first('/items')}`;
  const sale = `/sales/${await first('/sales?limit=200', ({ payType }) => payType === 'installment')}`;
  const customer = `/customers/${await first('/customers?limit=200', ({ owedCents }) => owedCents > 0)}`;
  const installments = ['addToCart', 'pick', ['radio', 'payType.installment']];
  return {
    dashboard: ['/'],
    upgrade: ['/settings', 'upgrade'],
    repairs: ['/repairs'],
    repair: [repair],
    'repair-middle': [repair, { see: 'shopOnly' }],
    'repair-end': [repair, 'end'],
    'repair-delivered': [delivered],
    'new-repair': ['/new-repair'],
    'new-repair-errors': ['/new-repair', 'newCustomer', 'saveRepair'],
    'new-repair-end': ['/new-repair', { type: 'deposit', text: '50' }, 'end'],
    discard: ['/new-repair', { type: 'field.brand', text: 'Nokia' }, 'back'],
    'edit-repair': [repair, 'action.editRepair'],
    'add-part': [repair, 'action.addPart'],
    'add-part-chosen': [repair, 'action.addPart', 'pick'],
    'add-part-bought': [repair, 'action.addPart', 'boughtForJob'],
    'edit-part': [repair, { row: 'parts' }],
    'add-finding': [repair, 'action.addFinding'],
    'add-note': [repair, 'addNote'],
    'add-deposit': [repair, 'addDeposit'],
    'mark-ready': [repair, 'move.ready'],
    'other-moves': [await order('received'), 'otherMoves'],
    'cancel-order': [repair, 'otherMoves', 'move.cancelled'],
    whatsapp: [repair, 'sendWhatsApp'],
    print: [repair, 'print.intake'],
    deliver: [ready, 'move.delivered'],
    'deliver-split': [ready, 'move.delivered', ['radio', 'splitPayment']],
    'repair-ready': [ready],
    'repair-held': [held],
    'repair-waiting': [waiting],
    'repair-comeback': [`/repairs/${await first('/repairs?limit=200', ({ comebackOf }) => comebackOf)}`],
    'sort-and-filter': ['/repairs', 'sortAndFilter'],
    scan: ['/', 'scan.order'],
    hold: [repair, 'otherMoves', 'action.holdRepair'],
    'return-unrepaired': [repair, 'otherMoves', 'action.returnUnrepaired'],
    'wait-for-parts': [await order('received'), 'otherMoves', 'move.waiting_parts'],
    abandon: [ready, 'otherMoves', 'closeAbandoned'],
    quote: [repair, 'giveQuote'],
    discount: [repair, 'giveDiscount'],
    'settle-price': [repair, 'action.settlePrice'],
    'ask-first': [repair, 'addDeposit', { type: 'field.amountCents', text: '96385074' }, ['button', 'save']],
    'adjust-order': [delivered, 'action.adjustRepair'],
    'add-photo': [repair, 'action.addPhoto'],
    photo: [held, 'photo.numbered'],
    'to-order': ['/to-order'],
    'mark-ordered': ['/to-order', 'markOrdered'],
    'receive-part': ['/to-order', 'receivePart'],
    inventory: ['/inventory'],
    item: [item],
    'edit-item': [item, 'action.editItem'],
    'adjust-stock': [item, 'action.adjustStock'],
    categories: ['/categories'],
    'add-category': ['/categories', 'action.createCategory'],
    sales: ['/sales'],
    'new-sale': ['/new-sale', 'addToCart', 'pick'],
    'new-sale-plan': ['/new-sale', ...installments, { type: 'field.ratePct', text: '10' }, 'end'],
    sale: [sale],
    'return-items': [sale, 'action.returnSale'],
    customers: ['/customers'],
    customer: [customer],
    'edit-customer': [customer, 'action.editCustomer'],
    'record-payment': [customer, 'action.recordPayment'],
    'merge-customer': [customer, 'mergeInto'],
    'add-debt': ['/', 'addDebt'],
    reports: ['/reports'],
    'reports-day': ['/reports', ['radio', 'span.day']],
    expenses: ['/expenses'],
    'add-expense': ['/expenses', 'action.createExpense'],
    alerts: ['/alerts'],
    settings: ['/settings'],
    'settings-end': ['/settings', 'end'],
    'shop-profile': ['/settings', 'shopProfile'],
    country: ['/settings', 'shopProfile', 'field.country'],
    'slip-details': ['/settings', 'slipDetails'],
    'export-photos': ['/settings', 'exportPhotos'],
    invite: ['/settings', 'invite'],
    'invite-code': ['/settings', 'invite', { type: 'field.name', text: 'Sami' }, 'makeCode', { see: 'inviteHow' }],
    member: ['/settings', { row: 'team' }],
    password: ['/settings', 'changePassword'],
  };
}

export const EMPTY_SHOP_STOPS = {
  'empty-dashboard': ['/'],
  'empty-repairs': ['/repairs'],
  'empty-inventory': ['/inventory'],
  'empty-reports': ['/reports'],
  'empty-unsent': ['/unsent'],
};

export const STAFF_STOPS = { 'staff-dashboard': ['/'], 'staff-account': ['/', 'account'] };
