import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { MINUTE, SECOND } from '@levelpitch/domain/time.js';
import { useConnection } from '@levelpitch/frontend/store/connection';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { createLocalPushService } from '../../dev/app/localPushService';
import { createMemoryServer } from '../standIns/memoryServer';
import { answerDialog, connectPeer, pressControl, renderApp, setAppState } from './renderApp';

let server, person, club, peer;

beforeEach(async () => {
  AppState.currentState = 'active';
  server = createMemoryServer();
  person = server.addPerson({ alias: 'Overlap', realName: 'Ana Ruiz' });
  club = server.addClub({ name: 'Ribamar' });
  peer = await connectPeer(server, club, person);
});

const openScreen = (url, { pushService } = {}) =>
  renderApp({ ...server.connections, pushService }, server.getSession(person.token), url);

const typeMessage = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Write a message'), text);

async function sendMessage(text) {
  await typeMessage(text);
  await pressControl('Send');
}

const setReachable = (isReachable) => act(async () => server.setReachable(isReachable));
const navigateTo = (href) => act(async () => router.navigate(href));

describe('the inbox', () => {
  test('guides to the openings while it is empty', async () => {
    await openScreen('/inbox');
    expect(await screen.findByRole('link', { name: 'Browse openings' })).toBeTruthy();
  });

  test('shows a new conversation as its first message arrives', async () => {
    await openScreen('/inbox');
    await screen.findByText('No messages yet');

    await peer.send('Are you free?');

    expect(await screen.findByText('Are you free?')).toBeTruthy();
  });

  test('stores missed unread messages for reading offline', async () => {
    await peer.send('First');
    await openScreen('/inbox');
    await screen.findByText('First');
    await act(async () => onlineManager.setOnline(false));
    await peer.send('Second');
    await peer.send('Third');
    await act(async () => onlineManager.setOnline(true));
    await screen.findByText('Third');

    await setReachable(false);
    await navigateTo(peer.path);

    expect(await screen.findByText('Second')).toBeTruthy();
  });
});

describe('a thread', () => {
  test('marks received messages read', async () => {
    await peer.send('Hello');
    await openScreen(peer.path);
    await waitFor(async () => expect((await peer.getMessages())[0].readAt).not.toBeNull());
  });

  test('moves a message from Sending to Sent to Read', async () => {
    await openScreen(peer.path);
    await screen.findByText('Speaking as Overlap');

    await setReachable(false);
    await sendMessage('On the bus');
    expect(screen.getByText('Sending')).toBeTruthy();

    await setReachable(true);
    expect(await screen.findByText('Sent')).toBeTruthy();

    await peer.markRead();
    expect(await screen.findByText('Read')).toBeTruthy();
  });

  test('fetches what it missed after a reconnect', async () => {
    await peer.send('Before the tunnel');
    await openScreen(peer.path);
    await screen.findByText('Before the tunnel');

    await act(async () => onlineManager.setOnline(false));
    await peer.send('In the tunnel');
    expect(screen.queryByText('In the tunnel')).toBeNull();
    await act(async () => onlineManager.setOnline(true));

    expect(await screen.findByText('In the tunnel')).toBeTruthy();
  });

  test('lets a refused message be discarded', async () => {
    await openScreen(peer.path);
    await typeMessage('Hello?');
    await peer.block();
    await pressControl('Send');
    await screen.findByText('Not sent');

    await pressControl('Discard');
    await answerDialog('Discard this message?', 'Discard');

    expect(screen.queryByText('Hello?')).toBeNull();
  });

  test('shows the draft of a conversation that is no longer available', async () => {
    await openScreen(peer.path);
    await typeMessage('About Saturday');
    await peer.block();

    await setReachable(false);
    await setReachable(true);

    expect(await screen.findByText('About Saturday')).toBeTruthy();
  });

  test('keeps a draft after leaving', async () => {
    await peer.send('Hello');
    await openScreen(peer.path);
    await screen.findByText('Hello');
    await typeMessage('Let me think');

    await navigateTo('/inbox');

    expect(await screen.findByText('Draft: Let me think')).toBeTruthy();
  });

  test('keeps a message that is too long in the composer', async () => {
    const text = 'a'.repeat(5001);
    await openScreen(peer.path);

    await sendMessage(text);

    expect(screen.getByText(/5,?000/)).toBeTruthy();
    expect(screen.getByDisplayValue(text)).toBeTruthy();
  });

  test('reveals the identity only after confirmation', async () => {
    await openScreen(peer.path);

    await pressControl('Reveal identity');
    expect((await peer.getConversation()).party.name).toBe('Overlap');

    await answerDialog('Reveal your identity to Ribamar?', 'Reveal identity');
    await screen.findByText('Identity revealed');
    expect((await peer.getConversation()).party.name).toBe('Ana Ruiz');
  });
});

describe('returning from the background', () => {
  async function countReconnectsAfter(duration) {
    await openScreen('/inbox');
    await screen.findByText('No messages yet');
    const onConnect = jest.fn();
    useConnection.getState().socket.on('connect', onConnect);

    await setAppState('background');
    await act(() => jest.advanceTimersByTimeAsync(duration));
    await setAppState('active');
    return onConnect.mock.calls.length;
  }

  test('replaces the socket after a minute', async () => {
    expect(await countReconnectsAfter(MINUTE)).toBe(1);
  });

  test('keeps the socket after a second', async () => {
    expect(await countReconnectsAfter(SECOND)).toBe(0);
  });

  test('sends a queued message if the network came back without an event', async () => {
    await openScreen(peer.path);
    await screen.findByText('Speaking as Overlap');
    await act(async () => onlineManager.setOnline(false));
    await sendMessage('In the tunnel');

    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText('Sent')).toBeTruthy();
  });
});

describe('notifications', () => {
  const notifyApplication = (title) =>
    server.sendNotification({
      kind: 'application_viewed',
      actorId: person.id,
      sourceId: club.id,
      details: { title },
    });

  test('similar ones collapse into one group', async () => {
    ['Left-back', 'Wing-back'].forEach(notifyApplication);
    await openScreen('/notifications');
    await screen.findByText(/Wing-back/);
    expect(screen.queryByText(/Left-back/)).toBeNull();

    await pressControl('Show 1 more like this');

    expect(screen.getByText(/Left-back/)).toBeTruthy();
  });

  test('a topic can be turned off', async () => {
    await openScreen('/notification-settings');
    const topic = within(await screen.findByLabelText('Messages'));

    await pressControl('Off', 'radio', topic);

    expect(await topic.findByRole('radio', { name: 'Off', checked: true })).toBeTruthy();
  });

  test('one leads to its conversation', async () => {
    await peer.send('Hello');
    await openScreen('/notifications');

    await pressControl(/Ribamar wrote to you/, 'link');

    expect(await screen.findByText('Speaking as Overlap')).toBeTruthy();
  });
});

describe('push', () => {
  function createPushService(isGranted) {
    const service = createLocalPushService(server.connections.http);
    return {
      ...service,
      requestPermission: async () => isGranted,
      register: jest.fn(service.register),
    };
  }

  test('with permission, a new notification is raised on any screen', async () => {
    await openScreen('/inbox', { pushService: createPushService(true) });
    await screen.findByText('No messages yet');

    await peer.send('Hello');
    await act(() => jest.advanceTimersByTimeAsync(5 * SECOND));

    expect(screen.getByText('Ribamar wrote to you.')).toBeTruthy();
  });

  test('without permission, the list still updates', async () => {
    const pushService = createPushService(false);
    await openScreen('/notifications', { pushService });
    await screen.findByText('All quiet');

    await peer.send('Hello');

    expect(await screen.findByText('Ribamar wrote to you.')).toBeTruthy();
    expect(pushService.register).not.toHaveBeenCalled();
  });
});
