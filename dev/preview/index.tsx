import { AppRegistry } from 'react-native';
import { App } from '../../mobile/App';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices();

AppRegistry.registerComponent('Rafters', () => () => <App services={services} apiUrl={location.origin} />);
AppRegistry.runApplication('Rafters', { rootTag: document.getElementById('root') });
