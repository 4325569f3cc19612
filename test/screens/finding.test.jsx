import { afterEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from './renderApp';
import { connections, openScreen, waitUntilLoaded } from './seededApp';

const { interceptors } = connections.http;

afterEach(() => interceptors.request.clear());

const typeQuery = (text) => fireEvent.changeText(screen.getByPlaceholderText(/^Try/), text);
const getListProps = () => screen.UNSAFE_root.find(({ props }) => props.onEndReached).props;

test('a tap during typing keeps no filter of the previous text', async () => {
  const app = await openScreen('club', '/people?q=goalkeeper');

  typeQuery('goalkeeper coach');
  await pressControl(/^Elite/, 'checkbox');

  await waitFor(() =>
    expect(app.getSearchParams()).toEqual({ q: 'goalkeeper coach', level: 'elite' }),
  );
});

test('a row that is in two pages is listed once', async () => {
  await openScreen('club', '/people');
  const firstPage = getListProps().data;
  interceptors.request.use((request) => ({
    ...request,
    params: { ...request.params, cursor: undefined },
  }));

  await act(() => getListProps().onEndReached());
  await waitUntilLoaded();

  expect(getListProps().data).toEqual(firstPage);
});
