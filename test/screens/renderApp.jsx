import { afterEach, expect, jest } from '@jest/globals';
import { AppProvider } from '@levelpitch/frontend/components/layout/AppProvider';
import { endSession, startSession } from '@levelpitch/frontend/store/session';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { Alert, AppState } from 'react-native';

const ROUTES_DIRECTORY = 'frontend/app';

// With a cold cache, transpiling the routes would otherwise count towards the first test's timeout.
const loadRoute = getMockContext(ROUTES_DIRECTORY);
loadRoute.keys().forEach(loadRoute);

const showAlert = jest.spyOn(Alert, 'alert');

afterEach(async () => {
  cleanup();
  await endSession();
  jest.clearAllMocks();
});

/** Renders the app at `initialUrl`, signed in to `session` unless it is null. */
export async function renderApp(connections, session, initialUrl) {
  if (session) startSession(session);
  const wrapper = ({ children }) => <AppProvider connections={connections}>{children}</AppProvider>;
  const app = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper,
  });
  await act(async () => {});
  return app;
}

export async function pressControl(name, role = 'button', scope = screen) {
  const controls = await scope.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1), { preventDefault() {} }));
}

/** Presses `label` in the iOS system alert `title`. */
export async function answerDialog(title, label) {
  await waitFor(() => expect(showAlert.mock.lastCall?.[0]).toBe(title));
  const [, , buttons] = showAlert.mock.lastCall;
  await act(async () => buttons.find(({ text }) => text === label).onPress());
}

export function setAppState(state) {
  const [, listener] = AppState.addEventListener.mock.calls.find(([name]) => name === 'change');
  return act(async () => listener(state));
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
