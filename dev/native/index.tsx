import { TIDYPENNY_PORT } from '@env';
import { AppRegistry } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import App from '../../App';
import { name } from '../../app.json';
import { openPhoneFirebase } from '../../src/api/phoneFirebase';
import { createPhonePlatform } from '../../src/services/native/phonePlatform';
import type { Platform } from '../../src/services/platform';
import { defaultPort, urlsFrom } from '../addresses';
import { createConsoleClient } from '../console/client';
import { createFollowingClock } from '../device/clock';
import { emulatedProject, pointAtEmulators } from '../device/emulators';
import { createMemoryPushGateway } from '../push/memoryPushGateway';

const port = Number(TIDYPENNY_PORT ?? defaultPort);
const backend = createConsoleClient(urlsFrom(port).functions);
const phone = createPhonePlatform();

const platform: Platform = {
  ...phone,
  clock: createFollowingClock(backend),
  push: createMemoryPushGateway(backend, phone.storage),
  reportCrash: console.error,
};

const connect = async () =>
  pointAtEmulators(openPhoneFirebase(emulatedProject, phone.storage), port);

const Root = () => (
  <GestureHandlerRootView>
    <App platform={platform} connect={connect} />
  </GestureHandlerRootView>
);

AppRegistry.registerComponent(name, () => Root);
