import './src/i18n';
import { useEffect, useState } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Firebase } from './src/api/firebase';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastProvider } from './src/components/Toast';
import { PlatformContext } from './src/hooks/usePlatform';
import { useAppSelector } from './src/hooks/useStore';
import { Navigation } from './src/navigation';
import type { Platform } from './src/services/platform';
import { createStore, start } from './src/store/createStore';
import { ThemeProvider } from './src/theme/ThemeProvider';

interface Props {
  platform: Platform;
  connect(): Promise<Firebase>;
}

function Themed() {
  const appearance = useAppSelector(state => state.device.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <ToastProvider>
        <Navigation />
      </ToastProvider>
    </ThemeProvider>
  );
}

export default function App({ platform, connect }: Props) {
  const [store] = useState(() => createStore(platform, connect));
  useEffect(() => store.dispatch(start()), [store]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PlatformContext value={platform}>
        <Provider store={store}>
          <ErrorBoundary onError={platform.reportCrash}>
            <Themed />
          </ErrorBoundary>
        </Provider>
      </PlatformContext>
    </SafeAreaProvider>
  );
}
