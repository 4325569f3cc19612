import { afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { link } from '@levelpitch/domain/inputs/fields.js';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@levelpitch/domain/languages.js';
import appConfig from '@levelpitch/frontend/app.config';
import { ProviderFlow } from '@levelpitch/frontend/components/verification/ProviderFlow';
import { setLanguage } from '@levelpitch/frontend/services/language';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import moment from 'moment';
import { getI18n } from 'react-i18next';
import { Linking, Modal, RefreshControl } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { pressControl } from './renderApp';
import { connections, ids, openScreen } from './seededApp';

const sendRequest = jest.spyOn(connections.http, 'request');
const getRequestedUrls = () => sendRequest.mock.calls.map(([{ url }]) => url);

const pressReturnKey = (input) => act(async () => void fireEvent(input, 'submitEditing'));

describe('pull to refresh', () => {
  test.each([
    ['a detail screen', `/openings/${ids.opening}`],
    ['the header of a list', `/posts/${ids.post}`],
  ])('refetches %s', async (_name, url) => {
    await openScreen('player', url);
    sendRequest.mockClear();

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(getRequestedUrls()).toContain(url);
  });
});

describe('the Return key', () => {
  test('submits the sign-in form from the password', async () => {
    await openScreen(null, '/welcome');

    await pressReturnKey(screen.getByLabelText('Password'));

    expect(screen.getAllByRole('alert')).toHaveLength(2);
  });

  test('does not save a page from its name', async () => {
    await openScreen('club', `/pages/${ids.club}/edit`);

    await pressReturnKey(screen.getByLabelText('Name'));

    expect(sendRequest).not.toHaveBeenCalledWith(expect.objectContaining({ method: 'patch' }));
  });
});

test('the report sheet replaces its menu, so that two modals never close at once', async () => {
  await openScreen('player', `/openings/${ids.opening}`);

  await pressControl('More actions');
  await pressControl('Report');

  expect(screen.UNSAFE_getAllByType(Modal).map(({ props }) => props['aria-label'])).toEqual([
    'Report',
  ]);
});

test('the views chart draws its axis once it is measured', async () => {
  await openScreen('player', `/actors/${ids.player}/analytics`);
  const chart = screen.getByRole('img', { name: /chart/i });
  // The chart library starts a timer that it never clears.
  jest.useFakeTimers();

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(await within(chart).findByText('0')).toBeTruthy();
});

test('a link may have an internationalized domain, which a phone’s URL does not encode', () => {
  expect(link.parse('atlético.es')).toBe('https://atlético.es');
});

describe('the identity check’s web view', () => {
  const PROVIDER_ORIGIN = 'https://provider.test';

  beforeAll(() => {
    process.env.EXPO_PUBLIC_API_URL = 'https://levelpitch.test';
  });

  /** Asks the web view to load `url`, and returns what it decided. */
  function requestUrl(url) {
    const onEnd = jest.fn();
    render(
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <ProviderFlow url={`${PROVIDER_ORIGIN}/auth`} onEnd={onEnd} />
      </SafeAreaInsetsContext>,
    );
    const isLoaded = screen.UNSAFE_getByType('WebView').props.onShouldStartLoadWithRequest({ url });
    return { isLoaded, hasEnded: onEnd.mock.calls.length > 0 };
  }

  test('ends when the server redirects to the app', () => {
    expect(requestUrl('https://levelpitch.test/verification')).toEqual({
      isLoaded: false,
      hasEnded: true,
    });
  });

  test.each([
    `${PROVIDER_ORIGIN}/verification`,
    'https://documents.provider.test/verification',
    'https://levelpitch.test/api/kyc/callback',
    'about:srcdoc',
  ])('loads %s', (url) => {
    expect(requestUrl(url)).toEqual({ isLoaded: true, hasEnded: false });
  });

  test('passes a link to another app to the system', () => {
    requestUrl('bankid:///?autostarttoken=1');
    expect(Linking.openURL).toHaveBeenCalledWith('bankid:///?autostarttoken=1');
  });
});

describe.each(LANGUAGES)('the language %s', (language) => {
  afterEach(() => setLanguage(DEFAULT_LANGUAGE));

  // Moment would `require` any other name at run time, which is fatal in a release bundle.
  test('names a locale that Moment has loaded', async () => {
    await setLanguage(language);
    expect(moment.locales()).toContain(getI18n().t('common:dates.locale').toLowerCase());
  });

  // Expo writes them to InfoPlist.strings without escaping.
  test('has permission texts without double quotes', () => {
    for (const text of Object.values(appConfig.locales[language].ios)) {
      expect(text).toMatch(/^[^"]+$/);
    }
  });
});
