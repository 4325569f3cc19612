import { joinDetails, useI18n } from '../../hooks/useI18n';
import { LinkPreview } from '../media/LinkPreview';
import {
  Hint,
  InfoRow,
  LevelMeter,
  PartyHeader,
  FormattedText,
  RowBody,
  RowGroup,
  Section,
  StatTile,
  StatTiles,
  Tag,
  Tags,
} from '../ui';
import { ExperienceEntry } from './ExperienceEntry';

export function ProfileHeader({ profile, menu }) {
  const { t, getLabel, getShortPosition } = useI18n();
  const { category, role, positions, level, readiness, confirmed, area, country } = profile;
  const isPlayer = category === 'player';
  return (
    <>
      <PartyHeader party={profile} menu={menu}>
        <Hint>
          {joinDetails(
            role === 'other' ? getLabel('category', category) : getLabel('role', role),
            isPlayer && getLabel('position', positions[0]),
            area,
            getLabel('country', country),
          )}
        </Hint>
        {readiness && (
          <Hint tone={readiness === 'open' ? 'good' : 'soft'}>
            {getLabel('readiness', readiness)}
          </Hint>
        )}
      </PartyHeader>
      <StatTiles>
        <StatTile
          mark={level && <LevelMeter level={level} />}
          value={getLabel('level', level) ?? t('common:notStated')}
          caption={t(confirmed ? 'profile:confirmedByClub' : 'finding:filter.level')}
        />
        {isPlayer ? (
          <StatTile
            value={joinDetails(...positions.map(getShortPosition)) || t('common:notStated')}
            caption={t('profile:positions')}
          />
        ) : (
          <StatTile value={getLabel('category', category)} caption={t('finding:filter.category')} />
        )}
      </StatTiles>
    </>
  );
}

/** Renders `[icon, title, value]` rows, omitting empty values. Renders nothing if all are empty. */
function FactSection({ title, rows }) {
  const filledRows = rows.filter(([, , value]) => value);
  if (filledRows.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {filledRows.map(([icon, name, value]) => (
          <InfoRow key={name} icon={icon} title={name} value={value} />
        ))}
      </RowGroup>
    </Section>
  );
}

function TagSection({ title, group, values }) {
  const { getLabel } = useI18n();
  if (values.length === 0) return null;
  return (
    <Section title={title}>
      <Tags>
        {values.map((value) => (
          <Tag key={value} label={getLabel(group, value)} />
        ))}
      </Tags>
    </Section>
  );
}

/** The fields of `profile` that the server returned for this viewer. */
export function ProfileSections({ profile }) {
  const { t, getLabel, formatList, formatMoney } = useI18n();
  const { category, positions, bio, licences, experience, highlights } = profile;
  const { contractTypes, regions, salaryMin, currency } = profile.expectations;
  return (
    <>
      {bio && (
        <Section title={t('profile:field.bio')}>
          <FormattedText text={bio} />
        </Section>
      )}
      {category !== 'player' && (
        <TagSection title={t('profile:specialisms')} group="position" values={positions} />
      )}
      <FactSection
        title={t('profile:lookingFor')}
        rows={[
          [
            'document-text-outline',
            t('finding:filter.contractType'),
            formatList('contractType', contractTypes),
          ],
          ['earth-outline', t('profile:where'), formatList('movesTo', regions)],
          [
            'cash-outline',
            t('openings:pay.title'),
            salaryMin && t('profile:salaryFrom', { amount: formatMoney(salaryMin, currency) }),
          ],
        ]}
      />
      {highlights.length > 0 && (
        <Section title={t('profile:field.highlights')}>
          {highlights.map(({ url, title }, index) => (
            <LinkPreview key={index} url={url} title={title ?? t('profile:clip')} />
          ))}
        </Section>
      )}
      {experience.length > 0 && (
        <Section title={t('profile:field.experience')}>
          <RowGroup>
            {experience.map((entry, index) => (
              <RowBody key={index}>
                <ExperienceEntry entry={entry} />
              </RowBody>
            ))}
          </RowGroup>
        </Section>
      )}
      <TagSection title={t('profile:field.licences')} group="licence" values={licences} />
      <FactSection
        title={t('profile:details')}
        rows={[
          ['people-outline', t('finding:filter.game'), getLabel('game', profile.game)],
          ['calendar-outline', t('finding:filter.ageBand'), getLabel('ageBand', profile.ageBand)],
          ['footsteps-outline', t('finding:filter.foot'), getLabel('foot', profile.foot)],
        ]}
      />
    </>
  );
}
