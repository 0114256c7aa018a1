import type * as z from 'zod';
import { createCustomer, deleteCustomer, editCustomer } from './customers/customers';
import { createExpense, deleteExpense, editExpense } from './expenses/expenses';
import { createDebt, recordPayment, voidPayment } from './customers/payments';
import { markAlert } from './alerts/alerts';
import { addRepairEvent } from './repairs/events';
import { addFinding, editFinding } from './repairs/findings';
import { createRepair, editRepair } from './repairs/orders';
import { addPart, editPart, removePart } from './repairs/parts';
import { moveRepair } from './repairs/status';
import { returnSale } from './sales/returns';
import { createSale } from './sales/sales';
import { editMember, editShop, removeLogo, setLogo } from './shop/actions';
import { createCategory, deleteCategory, editCategory } from './stock/categories';
import { adjustStock, createItem, deleteItem, editItem } from './stock/items';
import type { Action } from './actions/action';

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
  createCategory,
  editCategory,
  deleteCategory,
  createItem,
  editItem,
  deleteItem,
  adjustStock,
  createSale,
  returnSale,
  createCustomer,
  editCustomer,
  deleteCustomer,
  createDebt,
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
};

export type ActionName = keyof typeof catalogue;
export type ActionInput<Name extends ActionName> = z.input<(typeof catalogue)[Name]['input']>;
export const actions: Record<ActionName, Action> = catalogue;
