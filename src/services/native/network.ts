import NetInfo from '@react-native-community/netinfo';

// NetInfo would test the internet against a Google host. Our own calls tell us that already.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A state that is not known yet counts as connected. */
export const watchNetwork = (onChange: (connected: boolean) => void) =>
  NetInfo.addEventListener(state => onChange(state.isConnected !== false));
