import { StyleSheet } from 'react-native';
import { useOpeningStatistics, usePostStatistics } from '../../hooks/analytics';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { PostSummary } from '../feed/PostSummary';
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  Hint,
  InlineList,
  Row,
  Section,
  Text,
} from '../ui';

/** `counts` maps the name of each figure to its value. */
function Figures({ counts }) {
  const { t, formatNumber } = useI18n();
  return (
    <>
      <Divider />
      <Row top wrap>
        {Object.entries(counts).map(([name, count]) => (
          <Column key={name} style={styles.figure}>
            <Text variant="heading">{formatNumber(count)}</Text>
            <Hint>{t(`analytics:figures.${name}`)}</Hint>
          </Column>
        ))}
      </Row>
    </>
  );
}

export function PostStatistics() {
  const { t } = useI18n();
  return (
    <Section title={t('analytics:sincePublished')}>
      <InlineList
        list={usePostStatistics()}
        renderItem={(post) => (
          <PostSummary post={post}>
            <Figures
              counts={{
                views: post.viewCount,
                likes: post.reactionCount,
                comments: post.commentCount,
              }}
            />
          </PostSummary>
        )}
        empty={
          <EmptyState
            icon="videocam-outline"
            title={t('feed:empty.title')}
            message={t('analytics:post.advice')}
          >
            <Button label={t('feed:empty.action')} href="/posts/new" />
          </EmptyState>
        }
      />
    </Section>
  );
}

function OpeningSummary({ opening }) {
  const { t, formatTimeAgo } = useI18n();
  const { id, title, status, publishedAt, viewCount, applicantCount } = opening;
  return (
    <Card href={`/openings/${id}`}>
      <Column gap="xxs">
        <Text variant="strong">{title}</Text>
        <Hint>
          {joinDetails(
            formatTimeAgo(publishedAt),
            status === 'closed' && t('openings:status.closed'),
          )}
        </Hint>
      </Column>
      <Figures counts={{ views: viewCount, applicants: applicantCount }} />
    </Card>
  );
}

export function OpeningStatistics({ pageId }) {
  const { t } = useI18n();
  return (
    <Section title={t('analytics:sincePublished')}>
      <InlineList
        list={useOpeningStatistics()}
        renderItem={(opening) => <OpeningSummary opening={opening} />}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title={t('analytics:opening.none')}
            message={t('analytics:opening.advice')}
          >
            <Button label={t('openings:new')} href={`/pages/${pageId}/new-opening`} />
          </EmptyState>
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
