import { beforeAll, expect, test } from '@jest/globals';
import { StatTile } from '@levelpitch/frontend/components/ui/StatTile';
import { useLayout } from '@levelpitch/frontend/hooks/useLayout';
import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 2 } }));

test('at 200% text, a stat tile takes a whole row', () => {
  render(<StatTile value="Semi-pro" caption="Confirmed by a club" />);

  expect(StyleSheet.flatten(screen.root.props.style).flexBasis).toBe('100%');
});

test('at 200% text, a tall phone gets the layout of a short window', () => {
  expect(renderHook(useLayout).result.current.isShort).toBe(true);
});
