import { useTranslation } from 'react-i18next';
import { useIsFollowing, useSetFollowing } from '../../hooks/follows';
import { useAction } from '../../hooks/useAction';
import { useIsOwn } from '../../store/session';
import { Chip } from '../ui';

export function FollowButton({ party }) {
  const { t } = useTranslation();
  const isFollowing = useIsFollowing(party.id);
  const followAction = useAction(useSetFollowing(party.id));
  if (useIsOwn(party.id)) return null;

  return (
    <Chip
      tone={isFollowing ? 'soft' : 'brand'}
      label={t(isFollowing ? 'feed:follow.following' : 'feed:follow.action')}
      description={t(isFollowing ? 'feed:follow.followingName' : 'feed:follow.actionName', {
        name: party.name,
      })}
      aria-busy={followAction.isBusy}
      onPress={() => followAction.run(!isFollowing)}
    />
  );
}
