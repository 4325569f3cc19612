import { createConnections } from './services/connections';
import { getServerOrigin } from './services/serverOrigin';
import { startApp } from './start';

startApp(createConnections(getServerOrigin()));
