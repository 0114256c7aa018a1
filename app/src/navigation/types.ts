import type { RepairStatus } from '@repair-shop/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RepairFilter = RepairStatus | 'open' | 'late' | 'held' | 'mine' | 'all';

export type TabRoutes = {
  Dashboard: undefined;
  Repairs: { filter?: RepairFilter; search?: number } | undefined;
  Inventory: { low?: number } | undefined;
  Sales: undefined;
  Customers: undefined;
  Reports: undefined;
};

type OfRecord = { id: string };

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewRepair: { customerId?: string; comebackOf?: string } | undefined;
  RepairDetail: OfRecord;
  ToOrder: undefined;
  ItemDetail: OfRecord;
  Categories: undefined;
  /** `correcting` is the key of a refused sale. */
  NewSale: { correcting?: string } | undefined;
  SaleDetail: OfRecord;
  /** With `list`, only that one of the customer's lists, whole. */
  CustomerDetail: OfRecord & { list?: string };
  Expenses: undefined;
  Alerts: undefined;
  Unsent: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
