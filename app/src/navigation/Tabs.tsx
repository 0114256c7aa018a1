import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import Box from '../components/Box';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import Text from '../components/Text';
import { useIsOwner } from '../data/records';
import { t } from '../i18n';
import { fromRest } from '../screens/fromRest';
import Dashboard from '../screens/dashboard/Dashboard';
import Repairs from '../screens/repairs/Repairs';
import ShopBar from './ShopBar';
import { typeSizes } from '../theme';
import type { TabRoutes } from './types';
import { useHeadStart } from './useHeadStart';

const Tab = createBottomTabNavigator<TabRoutes>();
const Customers = fromRest('Customers');
const Inventory = fromRest('Inventory');
const Reports = fromRest('Reports');
const Sales = fromRest('Sales');
const ICONS = {
  Dashboard: 'home',
  Repairs: 'construct',
  Inventory: 'cube',
  Sales: 'cart',
  Customers: 'people',
  Reports: 'bar-chart',
} as const;
/** The longest label's width, in font sizes. */
const LABEL_EMS = 5.5;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  useHeadStart(navigation);
  const fontSize = Math.min(
    typeSizes.caption * useAppearance().fontScale,
    useWindowDimensions().width / state.routes.length / LABEL_EMS,
  );
  return (
    <Box role="tablist" className="flex-row border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const chosen = index === state.index;
        const tone = chosen ? 'primary' : 'muted';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={chosen}
            aria-label={t(`tab.${name}`)}
            onPress={() => navigation.navigate(name)}
            className="h-16 flex-1 items-center justify-center active:bg-field"
          >
            <Icon name={chosen ? ICONS[name] : `${ICONS[name]}-outline`} size={24} tone={tone} />
            <Text size="caption" weight="medium" tone={tone} centered numberOfLines={1} fixedSize={fontSize}>
              {t(`tab.${name}`)}
            </Text>
          </Tappable>
        );
      })}
    </Box>
  );
}

/** A tab that is drawn ahead of its first visit gives way to taps. */
function TabBody({ isWanted, children }: { isWanted: boolean; children: ReactNode }): ReactNode {
  return (useDeferredValue(true, isWanted) || isWanted) && children;
}

export default function Tabs(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <>
      <ShopBar />
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => <TabBody isWanted={navigation.isFocused()}>{children}</TabBody>}
      >
        <Tab.Screen name="Dashboard" component={Dashboard} />
        <Tab.Screen name="Repairs" component={Repairs} />
        <Tab.Screen name="Inventory" component={Inventory} />
        <Tab.Screen name="Sales" component={Sales} />
        <Tab.Screen name="Customers" component={Customers} />
        {isOwner && <Tab.Screen name="Reports" component={Reports} />}
      </Tab.Navigator>
    </>
  );
}
