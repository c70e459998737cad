import { NavigationContainer } from '@react-navigation/native';
import { SessionContext } from '../hooks/useSession';
import { useAppSelector } from '../hooks/useStore';
import { navigationTheme } from '../theme/navigationTheme';
import { useAppTheme } from '../theme/useAppTheme';
import { navigationRef } from './navigationRef';
import { ScreenStack } from './ScreenStack';
import { SignedIn } from './SignedIn';

export function Navigation() {
  const theme = navigationTheme(useAppTheme());
  const { known, current } = useAppSelector(state => state.session);
  if (!known) {
    return null;
  }
  return (
    <NavigationContainer
      key={JSON.stringify(current)}
      ref={navigationRef}
      theme={theme}
    >
      <SessionContext value={current}>
        {current ? <SignedIn /> : <ScreenStack audience="guest" />}
      </SessionContext>
    </NavigationContainer>
  );
}
