import { createConnections } from '@levelpitch/frontend/services/connections';
import { startApp } from '@levelpitch/frontend/start';

startApp(createConnections(process.env.EXPO_PUBLIC_API_URL));
