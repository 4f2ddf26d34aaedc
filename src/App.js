import AppProviders from './AppProviders';
import ErrorBoundary from './components/account/ErrorBoundary';
import SessionMonitor from './components/account/SessionMonitor';
import RootNavigator from './navigation/RootNavigator';

/** @param {{ services: ReturnType<typeof import('./services').createServices> }} props */
export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary onError={services.crashReports.reportError}>
        <RootNavigator />
        <SessionMonitor />
      </ErrorBoundary>
    </AppProviders>
  );
}
