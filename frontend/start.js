import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { AppProvider } from './components/layout/AppProvider';

const routes = require.context('./app');

/** Registers the root component with the injected `connections`. */
export function startApp(connections) {
  function App() {
    return (
      <AppProvider connections={connections}>
        <ExpoRoot context={routes} />
      </AppProvider>
    );
  }
  registerRootComponent(App);
}
