import './src/theme/tailwind.css';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getApiUrl } from './src/services/native/buildSettings';
import { createNativeServices } from './src/services/native/nativeServices';

const services = createNativeServices();
const apiUrl = getApiUrl();

AppRegistry.registerComponent(appName, () => () => <App services={services} apiUrl={apiUrl} />);
