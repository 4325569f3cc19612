import { useActorStats } from '../../hooks/follows';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Row, Text } from '../ui';
import { FollowButton } from './FollowButton';

/** The follower and post counts of `party`, with its Follow button. */
export function FollowBar({ party }) {
  const { t } = useI18n();
  const { data: stats } = useActorStats(party.id);
  return (
    <Row spread>
      <Text variant="label" tone="soft">
        {stats &&
          joinDetails(
            t('feed:followers', { count: stats.followerCount }),
            t('feed:postCount', { count: stats.postCount }),
          )}
      </Text>
      <FollowButton party={party} />
    </Row>
  );
}
