import { beforeAll, beforeEach, expect, test } from '@jest/globals';
import { PeopleSummary } from '@levelpitch/frontend/components/finding/Summary';
import { Field } from '@levelpitch/frontend/components/form/Field';
import { setLanguage } from '@levelpitch/frontend/services/language';
import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useFinder = create(() => ({ search: { category: [] } }));
const setTotal = (total) => act(() => useFinder.setState({ meta: { total, sort: 'ready' } }));

const PEOPLE_ROUTES = {
  _layout: () => <Stack />,
  index: function People() {
    return <PeopleSummary finder={useFinder()} />;
  },
  other: () => null,
};

const getAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  setTotal(12);
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('VoiceOver announces each new result count once', () => {
  renderRouter(PEOPLE_ROUTES);
  setTotal(12);
  setTotal(1);

  expect(getAnnouncements()).toEqual(['12 people', '1 person']);
});

test('VoiceOver does not announce the result count of a covered screen', () => {
  renderRouter(PEOPLE_ROUTES);
  act(() => router.push('/other'));
  setTotal(1);

  expect(getAnnouncements()).toEqual(['12 people']);
});

test('VoiceOver announces the error of a field', () => {
  renderRouter({ index: () => <Field label="Alias" errorMessage="Fill this in." /> });

  expect(getAnnouncements()).toEqual(['Fill this in.']);
});
