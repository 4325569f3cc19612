import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { createOutboxSender } from '@levelpitch/domain/chat/outbox.js';
import { mergeMessages } from '@levelpitch/domain/chat/thread.js';
import { NOTIFICATIONS } from '@levelpitch/domain/notifications.js';
import { NOTIFICATION_TOPICS } from '@levelpitch/domain/notificationSettings.js';
import { MINUTE } from '@levelpitch/domain/time.js';

describe('the outbox sender', () => {
  beforeEach(() => void jest.useFakeTimers({ now: 0 }));
  afterEach(() => void jest.useRealTimers());

  function startSender(bodies, respond) {
    const queue = bodies.map((body) => ({ body }));
    const outcomes = [];
    const socket = { connected: true, emitWithAck: async (_event, message) => respond(message) };
    const sender = createOutboxSender(socket, {
      getNextMessage: () => queue[0],
      onSent: () => outcomes.push(`sent ${queue.shift().body}`),
      onRefused: () => outcomes.push(`refused ${queue.shift().body}`),
    });
    sender.flush();
    return { sender, outcomes };
  }

  test('continues after a refused message', async () => {
    const { outcomes } = startSender(['a', 'b'], (message) =>
      message.body === 'a' ? { error: { code: 'not_found' } } : { data: message },
    );
    await jest.advanceTimersByTimeAsync(0);
    expect(outcomes).toEqual(['refused a', 'sent b']);
  });

  test('retries a transient error with exponential backoff', async () => {
    const attemptTimes = [];
    startSender(['a'], () => {
      attemptTimes.push(Date.now());
      return { error: { code: 'unavailable' } };
    });
    await jest.advanceTimersByTimeAsync(100_000);
    expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]);
  });

  test('reports nothing once it is stopped', async () => {
    const { sender, outcomes } = startSender(['a', 'b'], (message) => ({ data: message }));
    sender.stop();
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(outcomes).toEqual([]);
  });
});

describe('mergeMessages', () => {
  test('keeps readAt when an unread copy arrives later', () => {
    const read = { sequence: 1, readAt: '2027-01-08T10:00:00Z' };
    expect(mergeMessages([read], [{ sequence: 1, readAt: null }])).toEqual([read]);
  });

  test('drops the messages before a gap that is too large to fetch', () => {
    expect(mergeMessages([{ sequence: 1 }], [{ sequence: 5000 }])).toMatchObject([
      { sequence: 5000 },
    ]);
  });
});

test('the configurable topics are those of the notification kinds', () => {
  const topics = Object.values(NOTIFICATIONS).flatMap(({ topic }) => topic ?? []);
  expect(new Set(topics)).toEqual(new Set(NOTIFICATION_TOPICS));
});
