import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Card, Icon, PartyLine } from '../ui';

export function ClubCard({ club, ...link }) {
  const { t, getLabel } = useI18n();
  const openings = club.openingCount > 0 && t('finding:openings', { count: club.openingCount });
  return (
    <Card highlighted href={`/pages/${club.id}`} {...link}>
      <PartyLine
        party={club}
        caption={joinDetails(
          getLabel('country', club.country),
          getLabel('level', club.level),
          openings,
        )}
      >
        <Icon name="chevron-forward" tone="soft" />
      </PartyLine>
    </Card>
  );
}
