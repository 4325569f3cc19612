import { useActorStats } from '../../hooks/follows';
import { useI18n } from '../../hooks/useI18n';
import { Row, Text, TextButton } from '../ui';
import { FollowButton } from './FollowButton';

/** The follower and post counts of `party`, with its Follow button and `children`. */
export function FollowBar({ party, children }) {
  const { t } = useI18n();
  const { data: stats } = useActorStats(party.id);
  return (
    <Row spread>
      <Row fill wrap gap="lg">
        {stats && (
          <Text variant="label" tone="soft">
            {t('feed:followers', { count: stats.followerCount })}
          </Text>
        )}
        {stats?.postCount > 0 && (
          <TextButton
            label={t('feed:postCount', { count: stats.postCount })}
            href={`/actors/${party.id}/posts`}
          />
        )}
      </Row>
      <FollowButton party={party} />
      {children}
    </Row>
  );
}
