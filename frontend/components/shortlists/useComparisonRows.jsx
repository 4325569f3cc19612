import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Readiness } from '../profile/PersonCard';
import { Hint, LevelTag, Tags } from '../ui';
import { PositionMap } from '../vocabulary/Pitch';

const renderText = (text) => (text ? <Hint tone="ink">{text}</Hint> : null);

/** Returns `[label, renderCell(profile, note)]` for each row. An empty cell renders as null. */
export function useComparisonRows() {
  const { t, getLabel, formatList, formatMoney } = useI18n();
  const createTextRow = (labelKey, getText) => [
    t(labelKey),
    (profile, note) => renderText(getText(profile, note)),
  ];
  const formatSalary = ({ salaryMin, currency }) =>
    salaryMin && t('profile:salaryFrom', { amount: formatMoney(salaryMin, currency) });
  const formatEntry = ({ title, organization, level }) =>
    joinDetails(title, organization, getLabel('level', level));
  const formatHighlight = ({ title }) => title ?? t('profile:clip');

  function renderLevel({ level, confirmed }) {
    if (!level) return null;
    return (
      <Tags>
        <LevelTag level={level} />
        {confirmed && <Hint tone="good">{t('vocabulary:confirmed.true')}</Hint>}
      </Tags>
    );
  }

  function renderPositions({ category, positions }) {
    if (category !== 'player' || positions.length === 0) return null;
    return (
      <>
        <PositionMap positions={positions} />
        {renderText(formatList('position', positions))}
      </>
    );
  }

  return [
    [t('finding:filter.level'), renderLevel],
    [
      t('finding:filter.readiness'),
      ({ readiness }) => readiness && <Readiness value={readiness} />,
    ],
    [t('profile:positions'), renderPositions],
    createTextRow('shortlists:privateNote', (_profile, note) => note),
    createTextRow('finding:filter.role', ({ role }) => getLabel('role', role)),
    createTextRow(
      'profile:specialisms',
      ({ category, positions }) => category !== 'player' && formatList('position', positions),
    ),
    createTextRow('finding:filter.country', ({ area, country }) =>
      joinDetails(area, getLabel('country', country)),
    ),
    createTextRow('finding:filter.ageBand', ({ ageBand }) => getLabel('ageBand', ageBand)),
    createTextRow('finding:filter.foot', ({ foot }) => getLabel('foot', foot)),
    createTextRow('profile:field.licences', ({ licences }) => formatList('licence', licences)),
    createTextRow('finding:filter.contractType', ({ expectations }) =>
      formatList('contractType', expectations.contractTypes),
    ),
    createTextRow('finding:filter.movesTo', ({ expectations }) =>
      formatList('movesTo', expectations.regions),
    ),
    createTextRow('openings:pay.title', ({ expectations }) => formatSalary(expectations)),
    createTextRow('profile:field.experience', ({ experience }) =>
      experience.map(formatEntry).join('\n'),
    ),
    createTextRow('profile:field.highlights', ({ highlights }) =>
      highlights.map(formatHighlight).join('\n'),
    ),
  ];
}
