import { afterEach, jest } from '@jest/globals';
import { AppProvider } from '@levelpitch/frontend/components/layout/AppProvider';
import { endSession, startSession } from '@levelpitch/frontend/store/session';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

// Only these are loaded, because each route must be transpiled first.
const ROUTE_NAMES = [
  '_layout',
  '(app)/_layout',
  '(app)/(tabs)/_layout',
  '(app)/(tabs)/inbox',
  '(app)/conversations/[id]',
  '(app)/notifications',
  '(app)/notification-settings',
];
const ROUTES = Object.fromEntries(
  ROUTE_NAMES.map((name) => [name, jest.requireActual(`@levelpitch/frontend/app/${name}`)]),
);

afterEach(async () => {
  cleanup();
  await endSession();
});

/** Renders the iOS app at `initialUrl`, signed in as `user` of the in-memory `server`. */
export async function renderApp(server, user, initialUrl, { pushService } = {}) {
  startSession(server.getSession(user.token));
  const connections = { ...server.connections, pushService };
  const wrapper = ({ children }) => <AppProvider connections={connections}>{children}</AppProvider>;
  const app = renderRouter(ROUTES, { initialUrl, wrapper });
  await act(async () => {});
  return app;
}

export async function pressControl(name, role = 'button', scope = screen) {
  const controls = await scope.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1), { preventDefault() {} }));
}

/** Connects `sender` outside the app, with a conversation to `recipient`. */
export async function connectPeer(server, sender, recipient) {
  const { http, connectChat } = server.connections;
  const headers = { Authorization: `Bearer ${sender.token}` };
  const sendRequest = async (method, url, data) =>
    (await http.request({ method, url, data, headers })).data.data;
  const socket = connectChat(sender.token);
  const { id: conversationId } = await sendRequest('post', '/conversations', {
    recipientId: recipient.id,
  });
  const path = `/conversations/${conversationId}`;

  return {
    path,
    send: (body) =>
      act(() => socket.emitWithAck('message:send', { conversationId, body, clientId: body })),
    markRead: () => act(() => socket.emitWithAck('message:read', { conversationId })),
    block: () => sendRequest('put', `/blocks/${recipient.id}`),
    getConversation: () => sendRequest('get', path),
    getMessages: () => sendRequest('get', `${path}/messages`),
  };
}
