import { useLocalSearchParams, useNavigation, useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors, size, space, width } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useToggle } from '../../hooks/useToggle';
import { buildSearchHref } from '../../services/searchParams';
import { Body, Screen, TabHeader } from '../layout';
import { Column, PagedList } from '../ui';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { ClearFilters, FilterPanel, LevelFilter } from './FilterPanel';
import { NoResults } from './NoResults';
import { RecentSearches } from './RecentSearches';
import { ResultCard, ResultDetail } from './Result';
import { SearchField } from './SearchField';
import { useListKeys } from './useListKeys';

/** Stores the item shown in the detail pane in the `selected` URL param. */
function useSelection() {
  const navigation = useNavigation();
  const { selected } = useLocalSearchParams();
  const select = useCallback(
    (item) => navigation.setParams({ selected: `${item.kind}:${item.id}` }),
    [navigation],
  );
  return [selected, select];
}

/** The search screen shared by the board, people and youth lists. */
export function FindingScreen({
  finder,
  title,
  titleKey,
  header = <TabHeader titleKey={titleKey} />,
  placeholder,
  summary,
}) {
  const { isWide, isDesktop, isShort } = useLayout();
  const [selected, select] = useSelection();
  const [kind, id] = String(selected ?? '').split(':');
  const recentSearches = useToggle();
  // Typing closes the list, or it would reappear when the submitted text becomes chips.
  if (finder.text && recentSearches.isOpen) recentSearches.close();
  const fieldRef = useRef(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useListKeys({
    fieldRef,
    listRef,
    items: finder.results.data,
    selectedId: id,
    select: isWide && select,
  });

  const searchHref = buildSearchHref(finder.list, finder.search);
  useEffect(() => listRef.current.scrollToOffset({ offset: 0, animated: false }), [searchHref]);

  // In a short window the filters scroll with the list, to leave room for the results.
  const quickFilters = (
    <Column gap="xs">
      <FilterChips finder={finder} />
      {!isDesktop && <LevelFilter finder={finder} />}
    </Column>
  );
  const listHeader = (
    <>
      {recentSearches.isOpen && <RecentSearches finder={finder} />}
      {isShort && quickFilters}
      {summary}
    </>
  );
  return (
    <Screen title={title} header={null} full>
      <Column fill style={styles.panes}>
        {isDesktop && (
          <Column style={styles.filters}>
            <Body style={styles.top}>
              <FilterPanel finder={finder} aside={<ClearFilters finder={finder} />} />
            </Body>
          </Column>
        )}
        <Column fill={!isWide} style={isWide && styles.list}>
          {header}
          <Column gap="xs" style={styles.controls}>
            <SearchField
              ref={fieldRef}
              finder={finder}
              placeholder={placeholder}
              onFocus={recentSearches.open}
            >
              {!isDesktop && <FilterButton finder={finder} />}
            </SearchField>
            {!isShort && quickFilters}
          </Column>
          <PagedList
            ref={listRef}
            list={finder.results}
            extraData={selected}
            header={listHeader}
            renderItem={(item) => (
              <ResultCard item={item} selected={item.id === id} onSelect={isWide && select} />
            )}
            empty={<NoResults finder={finder} />}
          />
        </Column>
        {isWide && (
          <Column fill key={selected} style={styles.detail}>
            {(Boolean(id) || finder.results.data?.length > 0) && (
              <ResultDetail kind={kind} id={id} />
            )}
          </Column>
        )}
      </Column>
    </Screen>
  );
}

const paneBorder = { borderEndWidth: size.border, borderColor: colors.line };

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  filters: { width: width.filters, ...paneBorder },
  top: { paddingTop: space.xl },
  list: { width: width.list, ...paneBorder },
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  detail: { maxWidth: width.column, paddingTop: space.xl },
});
