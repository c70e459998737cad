import { AppRegistry } from 'react-native';
import App from '../../App';
import { name } from '../../app.json';
import { takeParam } from './page';
import { browserPlatform } from './platform';
import './screens';

const token = takeParam('token');
const connect = async () =>
  (await import('./firebase')).openBrowserFirebase(token);

const Root = () => <App platform={browserPlatform} connect={connect} />;

AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
