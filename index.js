import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/native/createNativeServices';
import { createStore } from './src/store';

const services = createNativeServices();
// Android remounts Root whenever it recreates the activity. A store per mount would leave the
// previous one running, with its own copy of the offline queue and an outdated refresh token.
const store = createStore(services);

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);
