import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size } from '../../constants/theme';
import { useComments } from '../../hooks/posts';
import { useImpressions } from '../../hooks/viewTracking';
import { useAccount } from '../../store/session';
import { Hint, PagedList, RowsSkeleton, SectionLabel } from '../ui';
import { Comment } from './Comment';
import { CommentForm } from './CommentForm';
import { PostCard } from './PostCard';

export function PostDetail({ post }) {
  const { t } = useTranslation();
  const { emailVerified } = useAccount();
  const listRef = useRef(null);
  // The post is the list's header, for which the list reports no viewability.
  const postHeight = useRef(Infinity);
  const [isPostVisible, setIsPostVisible] = useState(true);
  useImpressions([post.id]);

  function handlePostLayout({ nativeEvent }) {
    postHeight.current = nativeEvent.layout.height;
  }
  const handleScroll = ({ nativeEvent }) =>
    setIsPostVisible(nativeEvent.contentOffset.y < postHeight.current);
  // Comments are newest first, so a new one is directly below the post.
  const scrollToComments = () =>
    listRef.current?.scrollToOffset({ offset: postHeight.current, animated: false });

  return (
    <>
      <PagedList
        ref={listRef}
        list={useComments(post.id)}
        header={
          <>
            <View onLayout={handlePostLayout}>
              <PostCard isDetail post={post} isVisible={isPostVisible} />
            </View>
            <SectionLabel title={t('feed:comments.title', { total: post.commentCount })} />
          </>
        }
        onScroll={handleScroll}
        renderItem={(comment) => <Comment comment={comment} />}
        skeleton={<RowsSkeleton count={2} />}
        empty={<Hint style={styles.empty}>{t('feed:comments.none')}</Hint>}
      />
      {emailVerified && <CommentForm post={post} onCreated={scrollToComments} />}
    </>
  );
}

// `scrollToComments` runs before the first comment is laid out, so its space is reserved.
const styles = StyleSheet.create({ empty: { minHeight: size.textArea } });
