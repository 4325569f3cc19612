import { joinDetails, useI18n } from '../../hooks/useI18n';
import { FollowCard } from '../feed/FollowCard';

export function ClubCard({ club, ...link }) {
  const { t, getLabel } = useI18n();
  const openings = club.openingCount > 0 && t('finding:openings', { count: club.openingCount });
  const caption = joinDetails(
    getLabel('country', club.country),
    getLabel('level', club.level),
    openings,
  );
  return <FollowCard party={club} caption={caption} {...link} />;
}
