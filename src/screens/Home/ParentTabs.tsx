import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, tabIcon } from '../../components/TabBar';
import { lazyScreen } from '../../navigation/lazyScreen';
import { ParentHomeScreen } from './ParentHomeScreen';
import { QuickActionsSheet } from './QuickActionsSheet';
import type { ParentTabParams } from './routes';
import { useWaiting } from './useWaiting';

const Tabs = createBottomTabNavigator<ParentTabParams>();

const ChoresScreen = lazyScreen(() => import('../Chores/ChoresScreen'));
const ApprovalsScreen = lazyScreen(() => import('./ApprovalsScreen'));
const ActivityScreen = lazyScreen(() => import('../Activity/ActivityScreen'));

function ParentTabBar(props: BottomTabBarProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const waiting = useWaiting();
  return (
    <>
      <TabBar
        {...props}
        badges={{ Approvals: waiting?.total }}
        action={{ label: t('home.quick.title'), onPress: () => setOpen(true) }}
      />
      <QuickActionsSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

const tabBar = (props: BottomTabBarProps) => <ParentTabBar {...props} />;

export default function ParentTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={tabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="ParentHome"
        component={ParentHomeScreen}
        options={{ title: t('home.tabs.home'), tabBarIcon: tabIcon('home') }}
      />
      <Tabs.Screen
        name="Chores"
        component={ChoresScreen}
        options={{ title: t('home.tabs.chores'), tabBarIcon: tabIcon('broom') }}
      />
      <Tabs.Screen
        name="Approvals"
        component={ApprovalsScreen}
        options={{
          title: t('home.tabs.approvals'),
          tabBarIcon: tabIcon('check-decagram'),
        }}
      />
      <Tabs.Screen
        name="Activity"
        component={ActivityScreen}
        options={{
          title: t('home.tabs.activity'),
          tabBarIcon: tabIcon('history'),
        }}
      />
    </Tabs.Navigator>
  );
}
