import { isSetUp } from '@repair-shop/core';
import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import deferred from '../components/deferred';
import { PageStrip } from '../components/Page';
import SheetHost from '../components/SheetHost';
import { useIsOwner, useShop } from '../data/records';
import { useOpenForms } from '../hooks/openForms';
import { ShopSetup } from '../screens/access';
import { fromRest } from '../screens/fromRest';
import BackgroundWork from './BackgroundWork';
import SyncStrip from '../screens/sync/SyncStrip';
import Tabs from './Tabs';
import Themed from './Themed';
import type { AppRoutes } from './types';

const Stack = createNativeStackNavigator<AppRoutes>();
const Alerts = fromRest('Alerts');
const CustomerDetail = fromRest('CustomerDetail');
const Expenses = fromRest('Expenses');
const Categories = fromRest('Categories');
const ItemDetail = fromRest('ItemDetail');
const RepairDetail = fromRest('RepairDetail');
const NewRepair = fromRest('NewRepair');
const ToOrder = fromRest('ToOrder');
const NewSale = fromRest('NewSale');
const SaleDetail = fromRest('SaleDetail');
const Settings = fromRest('Settings');
const Unsent = fromRest('Unsent');
const Confetti = deferred(() => import('../components/Confetti'));

const LINKING: LinkingOptions<AppRoutes> = {
  prefixes: ['repairshop://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: '',
          Repairs: 'repairs',
          Inventory: 'inventory',
          Sales: 'sales',
          Customers: 'customers',
          Reports: 'reports',
        },
      },
      NewRepair: 'new-repair',
      RepairDetail: 'repairs/:id',
      ToOrder: 'to-order',
      ItemDetail: 'inventory/:id',
      Categories: 'categories',
      NewSale: 'new-sale',
      SaleDetail: 'sales/:id',
      CustomerDetail: 'customers/:id',
      Expenses: 'expenses',
      Alerts: 'alerts',
      Unsent: 'unsent',
      Settings: 'settings',
    },
  },
};

const SYNC_STRIP = <SyncStrip />;

/** The strip leads to Unsent, so that screen goes without it. */
function withSyncStrip({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  return <PageStrip value={route.name === 'Unsent' ? null : SYNC_STRIP}>{children}</PageStrip>;
}

export default function ShopRoutes(): ReactElement {
  const shop = useShop();
  const isOwner = useIsOwner();
  const settingUp = isOwner && !isSetUp(shop);
  const [celebrates, setCelebrates] = useState(settingUp);
  // A change of language draws everything afresh, so it waits for open forms. Setup's own form is where it is chosen.
  const [locale, setLocale] = useState(shop.locale);
  const mayChange = useOpenForms(({ count }) => locale !== shop.locale && (settingUp || count === 0));
  if (mayChange) setLocale(shop.locale);
  return (
    <Themed locale={locale} fontScale={shop.fontScale} linking={LINKING}>
      <SheetHost>
        {settingUp ? (
          <ShopSetup />
        ) : (
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={withSyncStrip}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="NewRepair" component={NewRepair} />
            <Stack.Screen name="RepairDetail" component={RepairDetail} />
            <Stack.Screen name="ToOrder" component={ToOrder} />
            <Stack.Screen name="ItemDetail" component={ItemDetail} />
            <Stack.Screen name="Categories" component={Categories} />
            <Stack.Screen name="NewSale" component={NewSale} />
            <Stack.Screen name="SaleDetail" component={SaleDetail} />
            <Stack.Screen name="CustomerDetail" component={CustomerDetail} />
            <Stack.Screen name="Alerts" component={Alerts} />
            <Stack.Screen name="Unsent" component={Unsent} />
            {isOwner && <Stack.Screen name="Expenses" component={Expenses} />}
            {isOwner && <Stack.Screen name="Settings" component={Settings} />}
          </Stack.Navigator>
        )}
      </SheetHost>
      {celebrates && !settingUp && <Confetti onEnd={() => setCelebrates(false)} />}
      <BackgroundWork />
    </Themed>
  );
}
