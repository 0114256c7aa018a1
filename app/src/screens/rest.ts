import Alerts from './alerts/Alerts';
import CustomerDetail from './customers/CustomerDetail';
import Customers from './customers/Customers';
import CustomerSheet from './customers/CustomerSheet';
import DebtSheet from './customers/DebtSheet';
import Expenses from './expenses/Expenses';
import Categories from './inventory/Categories';
import Inventory from './inventory/Inventory';
import ItemDetail from './inventory/ItemDetail';
import ItemSheet from './inventory/ItemSheet';
import RepairDetail from './repairs/detail/RepairDetail';
import NewRepair from './repairs/intake/NewRepair';
import MoveSheet from './repairs/moves/MoveSheet';
import ToOrder from './repairs/ToOrder';
import Reports from './reports/Reports';
import NewSale from './sales/NewSale';
import SaleDetail from './sales/SaleDetail';
import Sales from './sales/Sales';
import ScanSheet from './scan/ScanSheet';
import Settings from './settings/Settings';
import Unsent from './sync/Unsent';

/** What Sign-in, the Dashboard and the Repairs list can start without. They reach these through `fromRest`. */
export const rest = {
  Alerts,
  CustomerDetail,
  Customers,
  CustomerSheet,
  DebtSheet,
  Expenses,
  Categories,
  Inventory,
  ItemDetail,
  ItemSheet,
  RepairDetail,
  NewRepair,
  MoveSheet,
  ToOrder,
  Reports,
  NewSale,
  SaleDetail,
  Sales,
  ScanSheet,
  Settings,
  Unsent,
};
