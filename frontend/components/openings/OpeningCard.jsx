import { useSetSaved } from '../../hooks/openings';
import { useAction } from '../../hooks/useAction';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { buildSearchHref } from '../../services/searchParams';
import { Funnel } from '../applicants/Funnel';
import {
  Card,
  CornerGap,
  Hint,
  Icon,
  IconButton,
  LevelTag,
  PartyLine,
  Status,
  Tag,
  Tags,
  Text,
  TextButton,
} from '../ui';
import { FitLabel } from './Fit';
import { usePay } from './usePay';

export function OpeningTags({ opening, children }) {
  const { t, getLabel, getShortPosition } = useI18n();
  return (
    <Tags>
      <LevelTag level={opening.level} />
      <Tag label={getShortPosition(opening.position)} />
      <Tag label={getLabel('contractType', opening.contractType)} />
      <Tag label={getLabel('game', opening.game)} />
      <Tag label={getLabel('licence', opening.licence)} />
      {children}
      {!opening.page.verified && (
        <Tag
          label={t('openings:unverifiedPage')}
          mark={<Icon name="alert-circle-outline" size="sm" tone="warning" />}
        />
      )}
    </Tags>
  );
}

export function SaveButton({ opening: { id, saved } }) {
  const { t } = useI18n();
  const setSaved = useAction(useSetSaved(id));
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      tone={saved ? 'brand' : 'soft'}
      label={t('openings:save')}
      role="switch"
      aria-checked={saved}
      onPress={() => setSaved.run(!saved)}
    />
  );
}

/** Shows the first that applies: a status other than open, the pay, the closing date. */
function TermsSummary({ opening: { status, pay, closesOn } }) {
  const { t, formatDay } = useI18n();
  const payText = usePay(pay);
  if (status !== 'open') return <Status label={t(`openings:status.${status}`)} />;
  if (payText) return <Text variant="action">{payText.full}</Text>;
  return (
    <Hint>
      {closesOn
        ? t('openings:closesOn', { day: formatDay(closesOn) })
        : t('openings:pay.notStated')}
    </Hint>
  );
}

export function OpeningCard({ opening, ...link }) {
  const { t, getLabel, formatTimeAgo, formatDay } = useI18n();
  const { id, page, title, country, publishedAt, pay, closesOn, fit } = opening;
  const footer = (
    <>
      <TermsSummary opening={opening} />
      <FitLabel fit={fit} />
    </>
  );
  return (
    <Card
      href={`/openings/${id}`}
      corner={<SaveButton opening={opening} />}
      footer={footer}
      {...link}
    >
      <PartyLine
        party={page}
        caption={joinDetails(
          getLabel('country', country),
          publishedAt && formatTimeAgo(publishedAt),
        )}
      >
        <CornerGap />
      </PartyLine>
      <Text variant="heading" numberOfLines={3}>
        {title}
      </Text>
      <OpeningTags opening={opening}>
        {pay && closesOn && <Tag label={t('openings:closesOn', { day: formatDay(closesOn) })} />}
      </OpeningTags>
    </Card>
  );
}

/** An opening in its own page's management list. */
export function OwnOpeningCard({ opening }) {
  const { t } = useI18n();
  const { id, title, status, applicantCount } = opening;
  const footer = (
    <>
      <TextButton
        tone="ink"
        icon="people-outline"
        label={t('openings:applicants', { count: applicantCount })}
        href={`/openings/${id}/applicants`}
      />
      {status !== 'closed' && (
        <TextButton
          icon="search"
          label={t('openings:findCandidates')}
          href={buildSearchHref('people', { openingId: id })}
        />
      )}
    </>
  );
  return (
    <Card href={`/openings/${id}`} footer={footer}>
      <Text variant="heading" numberOfLines={3}>
        {title}
      </Text>
      <OpeningTags opening={opening} />
      <Funnel funnel={opening.funnel} />
    </Card>
  );
}
