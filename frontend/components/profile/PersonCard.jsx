import { joinDetails, useI18n } from '../../hooks/useI18n';
import { MessageButton } from '../chat/MessageButton';
import { FitPoints } from '../openings/Fit';
import { UnlockButton } from '../privacy/Unlock';
import { ShortlistButton } from '../shortlists/ShortlistButton';
import { Card, CornerGap, Icon, LevelTag, PartyLine, Row, Status, Tag, Tags } from '../ui';

const MAX_POSITION_TAGS = 3;

/** Returns a player's first position, or otherwise the role or category. */
export function useOccupationLabel({ role, positions, category }) {
  const { getLabel } = useI18n();
  if (role === 'other') return getLabel('category', category);
  return role === 'player' && positions.length > 0
    ? getLabel('position', positions[0])
    : getLabel('role', role);
}

export function Readiness({ value }) {
  const { t, getLabel } = useI18n();
  return (
    <Status
      tone={value === 'open' ? 'good' : 'soft'}
      label={getLabel('readiness', value) ?? t('profile:noReadiness')}
    />
  );
}

export function PersonSummary({ person, children }) {
  const { t, getLabel, getShortPosition } = useI18n();
  const { level, positions, licences, confirmed, country, ageBand } = person;
  const skills = [
    ...positions.slice(0, MAX_POSITION_TAGS).map(getShortPosition),
    getLabel('licence', licences[0]),
  ];
  return (
    <>
      <PartyLine
        party={person}
        caption={joinDetails(
          useOccupationLabel(person),
          getLabel('country', country),
          getLabel('ageBand', ageBand),
        )}
      >
        {children}
      </PartyLine>
      <Tags>
        <LevelTag level={level} />
        {skills.map((skill) => (
          <Tag key={skill} label={skill} />
        ))}
        {confirmed && (
          <Tag
            label={t('vocabulary:confirmed.true')}
            mark={<Icon name="ribbon-outline" size="sm" tone="good" />}
          />
        )}
      </Tags>
    </>
  );
}

export function PersonCard({ person, ...link }) {
  const footer = (
    <>
      <Readiness value={person.readiness} />
      <Row wrap gap="lg">
        <MessageButton compact party={person} />
        <UnlockButton profile={person} />
      </Row>
    </>
  );
  return (
    <Card
      href={`/profiles/${person.id}`}
      corner={<ShortlistButton profile={person} />}
      footer={footer}
      {...link}
    >
      <PersonSummary person={person}>
        <CornerGap />
      </PersonSummary>
      <FitPoints fit={person.fit} />
    </Card>
  );
}
