import { SECOND } from '@levelpitch/domain/time.js';
import { useVisibleIds } from '../../hooks/useVisibleIds';
import { useImpressions } from '../../hooks/viewTracking';
import { PagedList } from '../ui';
import { PostCard } from './PostCard';
import { getScrollAnchoring } from './scrollAnchoring';

const PARTLY_VISIBLE = { itemVisiblePercentThreshold: 15, minimumViewTime: 0 };
const HALF_VISIBLE = { itemVisiblePercentThreshold: 50, minimumViewTime: SECOND };

/** A virtualized `useApiList` of posts. Only those in `visibleIds` may hold a player. */
export function PostList({ list, ...props }) {
  const { visibleIds, callbackPair } = useVisibleIds(list.data, PARTLY_VISIBLE);
  const halfVisible = useVisibleIds(list.data, HALF_VISIBLE);
  useImpressions(halfVisible.visibleIds);
  // New posts must not move what is being read, but at the top they should come into view.
  const isAtTop = visibleIds.length === 0 || visibleIds.includes(list.data[0].id);
  return (
    <PagedList
      list={list}
      renderItem={(post) => <PostCard post={post} isVisible={visibleIds.includes(post.id)} />}
      getItemType={({ media }) => media?.kind ?? 'text'}
      viewabilityConfigCallbackPairs={[callbackPair, halfVisible.callbackPair]}
      maintainVisibleContentPosition={getScrollAnchoring(isAtTop)}
      {...props}
    />
  );
}
