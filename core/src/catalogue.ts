import type * as z from 'zod';
import type { Action } from './actions/action';
import { markAlert } from './alerts/alerts';
import { dismissLostValue } from './conflicts/lost-values';
import { createCustomer, deleteCustomer, editCustomer, restoreCustomer } from './customers/customers';
import { createDebt, voidDebt } from './customers/debts';
import { mergeCustomer } from './customers/merge';
import { createExpense, deleteExpense, editExpense } from './expenses/expenses';
import { recordPayment, voidPayment } from './payments/payments';
import { adjustRepair } from './repairs/adjustments';
import { addFinding, editFinding } from './repairs/findings';
import { holdRepair, liftHold } from './repairs/holds';
import { addRepairEvent } from './repairs/notes';
import { createRepair, editRepair } from './repairs/orders';
import { addPart, editPart, removePart } from './repairs/parts';
import { addPhoto, removePhoto } from './repairs/photos';
import { settlePrice } from './repairs/price';
import { moveRepair } from './repairs/status';
import { resumeRepair, returnUnrepaired } from './repairs/unrepaired';
import { dropWantedPart, editWantedPart, wantPart } from './repairs/wanted-parts';
import { returnSale } from './sales/returns';
import { createSale } from './sales/sales';
import { editMember, editShop, removeLogo, setLogo } from './shop/actions';
import { createCategory, deleteCategory, editCategory } from './stock/categories';
import { adjustStock, createItem, deleteItem, editItem, restoreItem } from './stock/items';

// Devices store these names in their queues, so renaming one needs a migration of the queue.
const catalogue = {
  createRepair,
  editRepair,
  moveRepair,
  addRepairEvent,
  addFinding,
  editFinding,
  addPart,
  editPart,
  removePart,
  wantPart,
  editWantedPart,
  dropWantedPart,
  holdRepair,
  liftHold,
  settlePrice,
  returnUnrepaired,
  resumeRepair,
  adjustRepair,
  addPhoto,
  removePhoto,
  createCategory,
  editCategory,
  deleteCategory,
  createItem,
  editItem,
  deleteItem,
  restoreItem,
  adjustStock,
  createSale,
  returnSale,
  createCustomer,
  editCustomer,
  deleteCustomer,
  restoreCustomer,
  mergeCustomer,
  createDebt,
  voidDebt,
  recordPayment,
  voidPayment,
  createExpense,
  editExpense,
  deleteExpense,
  markAlert,
  editShop,
  setLogo,
  removeLogo,
  editMember,
  dismissLostValue,
};

export type ActionName = keyof typeof catalogue;
export type ActionInput<Name extends ActionName> = z.input<(typeof catalogue)[Name]['input']>;
export const actions: Record<ActionName, Action> = catalogue;
