import { levelsAbove } from '@levelpitch/domain/vocabulary/levels.js';
import { useOwnProfile } from '../../hooks/profiles';
import { useI18n } from '../../hooks/useI18n';
import { Hint, InfoRow, Notice, RowGroup, Section } from '../ui';
import { VERDICT_MARKS } from './Fit';

/** Maps each fit point to the translation key that explains its verdict. */
function getReasonKeys({ points }, opening, profile) {
  const direction = levelsAbove(opening.level, profile.level) > 0 ? 'above' : 'below';
  const getReasonKey = (requirement, verdict) => (requirement ? verdict : 'open');
  return {
    level: ['near', 'miss'].includes(points.level) ? direction : points.level,
    role: profile.role === opening.role && points.role !== 'match' ? 'licence' : points.role,
    position: getReasonKey(opening.position, points.position),
    place: profile.country === opening.country ? 'home' : points.place,
    contract: points.contract,
    pay: getReasonKey(opening.pay, profile.expectations.salaryMin ? points.pay : 'unset'),
  };
}

/** The active profile's fit for `opening`, with a reason for each point. */
export function FitChecklist({ opening }) {
  const { t, getLabel, formatMoney } = useI18n();
  const { data: profile } = useOwnProfile();
  const { fit } = opening;
  if (!profile) return null;
  if (!fit) return <Notice message={t('openings:fit.none')} />;

  const reasons = getReasonKeys(fit, opening, profile);
  const { salaryMin, currency } = profile.expectations;
  const requirement = ['level', 'role', 'licence', 'position', 'country', 'contractType'].map(
    (group) => [group, getLabel(group, opening[group])],
  );
  const names = {
    ...Object.fromEntries(requirement),
    salary: salaryMin && formatMoney(salaryMin, currency),
  };

  return (
    <Section
      title={t('openings:fit.title')}
      aside={<Hint>{t('openings:fit.score', { matches: fit.matches, known: fit.known })}</Hint>}
    >
      <RowGroup>
        {Object.entries(fit.points).map(([point, verdict]) => (
          <InfoRow
            key={point}
            icon={VERDICT_MARKS[verdict].name}
            iconTone={VERDICT_MARKS[verdict].tone}
            iconLabel={t(`openings:fit.verdict.${verdict}`)}
            title={t(`openings:fit.point.${point}`)}
            value={t(`openings:fit.reason.${point}.${reasons[point]}`, names)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
