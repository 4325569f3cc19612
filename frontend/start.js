import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppProvider } from './components/layout/AppProvider';

const routes = require.context('./app');

/**
 * Registers the root component. `http` is an axios instance, `connectChat(token)` returns a
 * Socket.IO client socket, and the optional `pushService` is defined in `usePushNotifications`.
 */
export function startApp({ http, connectChat, pushService }) {
  const connections = { http, connectChat, pushService };
  function App() {
    return (
      <AppProvider connections={connections}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  }
  // `AppProvider` hides the splash screen once the stored state is loaded.
  preventAutoHideAsync();
  registerRootComponent(App);
}
