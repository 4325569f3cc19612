import { useScrollToTop } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useFeed } from '../../hooks/posts';
import { useAccount } from '../../store/session';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { Button, Column, EmptyState } from '../ui';
import { AtYourLevel } from './AtYourLevel';
import { COMPOSE_BUTTON_CLEARANCE } from './ComposeButton';
import { PostList } from './PostList';

/** The feed. Suggestions follow its last post, so they stay in place after the first follow. */
export function FeedList() {
  const { t } = useTranslation();
  const { emailVerified } = useAccount();
  const feed = useFeed();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  // Reveals a post that the user has just published.
  const newestOwnPostId = feed.data?.[0]?.isOwn ? feed.data[0].id : null;
  useEffect(() => {
    if (newestOwnPostId) listRef.current.scrollToTop();
  }, [newestOwnPostId]);

  const isComplete = feed.data !== undefined && !feed.hasMore;
  return (
    <PostList
      ref={listRef}
      list={feed}
      header={emailVerified ? null : <ConfirmEmailNotice />}
      empty={
        <EmptyState
          icon="newspaper-outline"
          title={t('feed:empty.title')}
          message={t('feed:empty.message')}
        >
          <Button outlined label={t('feed:empty.action')} href="/posts/new" />
        </EmptyState>
      }
      footer={
        isComplete && (
          <Column gap="md" style={styles.suggestions}>
            <AtYourLevel />
          </Column>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingTop: space.lg, paddingBottom: COMPOSE_BUTTON_CLEARANCE },
});
