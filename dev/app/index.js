import { createConnections } from '@levelpitch/frontend/services/connections';
import { startApp } from '@levelpitch/frontend/start';
import { createLocalPushService } from './localPushService';

const { http, connectChat } = createConnections(process.env.EXPO_PUBLIC_API_URL);

startApp({ http, connectChat, pushService: createLocalPushService(http) });
