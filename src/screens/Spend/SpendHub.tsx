import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar, tabIcon } from '../../components/TabBar';
import { InvestScreen } from '../Invest/InvestScreen';
import { KIND_LOOKS } from '../Requests/looks';
import { DonateScreen } from './DonateScreen';
import { GiftCardsScreen } from './GiftCardsScreen';
import type { HubTabParams } from './routes';

const Tabs = createBottomTabNavigator<HubTabParams>();

const TABS = [
  { name: 'GiftCards', component: GiftCardsScreen, kind: 'giftcard' },
  { name: 'Invest', component: InvestScreen, kind: 'stock_buy' },
  { name: 'Donate', component: DonateScreen, kind: 'donation' },
] as const;

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function SpendHub() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={tabBar}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ kind, ...tab }) => (
        <Tabs.Screen
          key={tab.name}
          {...tab}
          options={{
            title: t(`spend.hub.${tab.name}`),
            tabBarIcon: tabIcon(KIND_LOOKS[kind].icon),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
