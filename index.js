import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import App from './App';
import { name } from './app.json';
import { firebaseProject, sentryDsn } from './src/config/settings';
import { startCrashReports } from './src/services/native/crashReports';
import { createPhonePlatform } from './src/services/native/phonePlatform';

startCrashReports(sentryDsn);

const project = firebaseProject();
const platform = createPhonePlatform();

async function connect() {
  const { openPhoneFirebase } = await import('./src/api/phoneFirebase');
  return openPhoneFirebase(project, platform.storage);
}

const Root = () => (
  <GestureHandlerRootView>
    <App platform={platform} connect={connect} />
  </GestureHandlerRootView>
);

AppRegistry.registerComponent(name, () => Root);
