import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';

import App from './src/App';
import { createServices } from './src/services';

preventAutoHideAsync();
const services = createServices(Constants.expoConfig.extra);

registerRootComponent(() => <App services={services} />);
