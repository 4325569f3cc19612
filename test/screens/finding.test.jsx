import { afterEach, expect, test } from '@jest/globals';
import { PAGE_SIZE } from '@levelpitch/domain/limits.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { connections, openScreen } from './seededApp';

const { interceptors } = connections.http;

afterEach(() => interceptors.response.clear());

const getListProps = () => screen.UNSAFE_root.find(({ props }) => props.onEndReached).props;

/** Makes the second page of people the last, and adds the first page's first row to it. */
function repeatRowOnSecondPage() {
  let firstRow;
  interceptors.response.use((response) => {
    const { config, data: page } = response;
    if (config.url !== '/people') return response;
    if (config.params.cursor) {
      page.data.push(firstRow);
      page.meta.nextCursor = null;
    } else {
      [firstRow] = page.data;
    }
    return response;
  });
}

test('a tap during typing keeps no filter of the previous text', async () => {
  const app = await openScreen('club', '/people?q=goalkeeper');

  // Nothing is awaited between the two, so the tap precedes the debounced search.
  fireEvent.changeText(screen.getByPlaceholderText(/^Try/), 'goalkeeper coach');
  fireEvent.press(screen.getByRole('checkbox', { name: /^Elite/ }), { preventDefault() {} });

  await waitFor(() =>
    expect(app.getSearchParams()).toEqual({ q: 'goalkeeper coach', level: 'elite' }),
  );
});

test('a row that is in two pages is listed once', async () => {
  repeatRowOnSecondPage();
  await openScreen('club', '/people');

  await act(async () => getListProps().onEndReached());

  await waitFor(() => expect(getListProps().data.length).toBe(2 * PAGE_SIZE.usual));
});
