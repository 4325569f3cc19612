import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KEYBOARD_SCROLL_PROPS } from '../../constants/keyboard';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { Column } from './Box';
import { TextButton } from './Button';
import { ListCell } from './ListCell';
import { RowGroup } from './Rows';
import { CardsSkeleton, RowGroupSkeleton } from './Skeleton';
import { QueryResult } from './States';
import { DimmableView } from './Transitions';
import { useRefreshControl } from './useRefreshControl';

const Separator = () => <View style={styles.gap} />;

function LoadMoreButton({ list }) {
  const { t } = useTranslation();
  const loadMoreAction = useAction(list.loadMore);
  return (
    list.hasMore && (
      <TextButton
        label={t('common:showMore')}
        onPress={loadMoreAction.run}
        busy={loadMoreAction.isBusy}
      />
    )
  );
}

/** A virtualized `useApiList` result, with loading, empty and error states. */
export function PagedList({
  list,
  renderItem,
  header,
  footer,
  empty,
  skeleton = <CardsSkeleton />,
  ...props
}) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  return (
    <DimmableView dimmed={list.isPlaceholderData} style={styles.container}>
      <FlashList
        data={list.data}
        renderItem={({ item }) => renderItem(item)}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          header && (
            <Column gap="md" style={styles.header}>
              {header}
            </Column>
          )
        }
        ListEmptyComponent={
          <QueryResult query={list} skeleton={skeleton}>
            {() => empty}
          </QueryResult>
        }
        ListFooterComponent={
          <>
            <LoadMoreButton list={list} />
            {footer}
          </>
        }
        onEndReached={list.loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[styles.content, { paddingBottom: space.lg + bottom }]}
        {...KEYBOARD_SCROLL_PROPS}
        {...props}
      />
    </DimmableView>
  );
}

/** A non-virtualized `useApiList` result inside `Container`, for use within a scroll view. */
export function InlineList({ list, renderItem, empty, Container = Fragment }) {
  const skeleton = Container === RowGroup ? <RowGroupSkeleton /> : <CardsSkeleton count={1} />;
  return (
    <QueryResult query={list} skeleton={skeleton}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <Column gap="md">
            <Container>
              {items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </Container>
            <LoadMoreButton list={list} />
          </Column>
        )
      }
    </QueryResult>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
  header: { paddingBottom: space.md },
  gap: { height: space.md },
});
