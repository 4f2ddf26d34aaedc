import AppProviders from './AppProviders';
import RootNavigator from './navigation/RootNavigator';

/** @param {{ services: ReturnType<typeof import('./services').createServices> }} props */
export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
