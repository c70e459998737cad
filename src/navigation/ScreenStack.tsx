import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ChildHomeScreen from '../screens/Home/ChildHomeScreen';
import { lazyScreen } from './lazyScreen';
import type { Audience } from './route';
import { routes } from './routes';

const Stack = createNativeStackNavigator();

const FIRST_SCREEN = {
  guest: 'Welcome',
  parent: 'ParentTabs',
  child: 'ChildHome',
} satisfies Record<Audience, keyof typeof routes>;

const screens = Object.entries(routes).map(([name, route]) => ({
  name,
  audiences: route.for,
  // A child's balances are in a launch's first frame. All else loads on first use.
  component: name === 'ChildHome' ? ChildHomeScreen : lazyScreen(route.load),
}));

/** Holds only the audience's own screens, so a child has no way to a parent's. */
export function ScreenStack({ audience }: { audience: Audience }) {
  return (
    <Stack.Navigator
      initialRouteName={FIRST_SCREEN[audience]}
      screenOptions={{ headerShown: false }}
    >
      {screens
        .filter(({ audiences }) => audiences.includes(audience))
        .map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
    </Stack.Navigator>
  );
}
