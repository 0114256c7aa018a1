import type { RepairStatus } from '@repair-shop/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RepairFilter = RepairStatus | 'open' | 'late' | 'mine' | 'all';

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
  NewRepair: undefined;
  RepairDetail: OfRecord;
  ItemDetail: OfRecord;
  Categories: undefined;
  NewSale: undefined;
  SaleDetail: OfRecord;
  CustomerDetail: OfRecord;
  Expenses: undefined;
  Alerts: undefined;
  Unsent: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
