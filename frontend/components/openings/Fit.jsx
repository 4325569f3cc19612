import { useTranslation } from 'react-i18next';
import { Hint, Icon, Row } from '../ui';

export const VERDICT_MARKS = {
  match: { name: 'checkmark-circle', tone: 'good' },
  near: { name: 'contrast', tone: 'warning' },
  miss: { name: 'remove-circle-outline', tone: 'soft' },
  unknown: { name: 'help-circle-outline', tone: 'soft' },
};

export function FitLabel({ fit }) {
  const { t } = useTranslation();
  if (!fit?.known) return null;
  const isGoodFit = fit.matches * 2 > fit.known;
  return (
    <Hint tone={isGoodFit ? 'good' : 'soft'}>
      {t('openings:fit.label', { matches: fit.matches, known: fit.known })}
    </Hint>
  );
}

/** The verdict of each known point of `fit`, on one line. */
export function FitPoints({ fit }) {
  const { t } = useTranslation();
  if (!fit?.known) return null;
  const known = Object.entries(fit.points).filter(([, verdict]) => verdict !== 'unknown');
  return (
    <Row wrap>
      <FitLabel fit={fit} />
      {known.map(([point, verdict]) => (
        <Row key={point} gap="xxs">
          <Icon
            size="sm"
            label={t(`openings:fit.verdict.${verdict}`)}
            {...VERDICT_MARKS[verdict]}
          />
          <Hint>{t(`openings:fit.point.${point}`)}</Hint>
        </Row>
      ))}
    </Row>
  );
}
