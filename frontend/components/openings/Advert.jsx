import { joinDetails, useI18n } from '../../hooks/useI18n';
import { formatAnswerRate } from '../pages/answerRate';
import {
  FormattedText,
  Notice,
  PartyLine,
  Section,
  StatTile,
  StatTiles,
  Tag,
  Text,
  Touchable,
} from '../ui';
import { OpeningTags } from './OpeningCard';
import { usePay } from './usePay';

function usePublisherCaption({ page, status, publishedAt, answerRate }) {
  const { t, getLabel, formatTimeAgo } = useI18n();
  const pageType = getLabel('pageType', page.type);
  if (status !== 'open') return joinDetails(pageType, t(`openings:status.${status}`));
  return answerRate
    ? formatAnswerRate(t, answerRate)
    : joinDetails(pageType, formatTimeAgo(publishedAt));
}

/** The opening's page with its answer rate. It is a link if `href` is set. */
export function Publisher({ opening, href }) {
  const line = <PartyLine party={opening.page} caption={usePublisherCaption(opening)} />;
  return href ? <Touchable href={href}>{line}</Touchable> : line;
}

/** The public content of `opening`. `children` render between the terms and the description. */
export function Advert({ opening, children }) {
  const { t, getLabel, formatDay } = useI18n();
  const { title, role, city, country, closesOn, description } = opening;
  const pay = usePay(opening.pay);
  return (
    <>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <OpeningTags opening={opening}>
        {role !== 'player' && <Tag label={getLabel('role', role)} />}
        <Tag label={joinDetails(city, getLabel('country', country))} />
      </OpeningTags>
      {(pay || closesOn) && (
        <StatTiles>
          {pay && <StatTile value={pay.amount} caption={pay.period ?? t('openings:pay.title')} />}
          {closesOn && <StatTile value={formatDay(closesOn)} caption={t('openings:closes')} />}
        </StatTiles>
      )}
      {children}
      {Boolean(description) && (
        <Section title={t('openings:about')}>
          <FormattedText text={description} />
        </Section>
      )}
      <Notice icon="shield-outline" message={t('openings:neverPay')} />
    </>
  );
}
