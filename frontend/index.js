import { Platform } from 'react-native';
import { createConnections } from './services/connections';
import { startApp } from './start';

// The web app is served from the API's origin.
startApp(createConnections(Platform.OS === 'web' ? '' : process.env.EXPO_PUBLIC_API_URL));
