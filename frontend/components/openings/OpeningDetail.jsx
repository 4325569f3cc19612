import { useOpening } from '../../hooks/openings';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { useActor, useIsOwn } from '../../store/session';
import { ApplyButton } from '../applications/Apply';
import { BackHeader, Body, Footer, QueryBody } from '../layout';
import { SafetyMenu } from '../privacy/SafetyMenu';
import {
  Column,
  Notice,
  PartyLine,
  FormattedText,
  Row,
  Section,
  StatTile,
  StatTiles,
  Tag,
  Text,
  Touchable,
} from '../ui';
import { FitChecklist } from './FitChecklist';
import { ManageOpening } from './ManageOpening';
import { OpeningTags, SaveButton } from './OpeningCard';
import { usePay } from './usePay';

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

function OpeningActions({ opening }) {
  if (useIsOwn(opening.page.id)) return null;
  return (
    <>
      <SaveButton opening={opening} />
      <SafetyMenu target={opening} party={opening.page} />
    </>
  );
}

function OpeningView({ opening, menu }) {
  const { t, getLabel, formatTimeAgo } = useI18n();
  const { page, publishedAt, status } = opening;
  const isOwn = useIsOwn(page.id);
  const isActingAsPage = useActor().id === page.id;
  const statusLabel =
    status === 'open' ? formatTimeAgo(publishedAt) : t(`openings:status.${status}`);
  return (
    <>
      <Body>
        <Row gap={null}>
          <Column fill>
            <Touchable href={`/pages/${page.id}`}>
              <PartyLine
                party={page}
                caption={joinDetails(getLabel('pageType', page.type), statusLabel)}
              />
            </Touchable>
          </Column>
          {menu}
        </Row>
        <Advert opening={opening}>
          {isOwn ? <ManageOpening opening={opening} /> : <FitChecklist opening={opening} />}
        </Advert>
      </Body>
      {!isActingAsPage && status !== 'draft' && (
        <Footer>
          <ApplyButton opening={opening} />
        </Footer>
      )}
    </>
  );
}

/** Rendered as a screen or, with `inPane`, in the detail pane, which has no header bar. */
export function OpeningDetail({ id, inPane }) {
  const query = useOpening(id);
  const actions = query.data && <OpeningActions opening={query.data} />;
  return (
    <>
      {!inPane && <BackHeader>{actions}</BackHeader>}
      <QueryBody query={query}>
        {(opening) => <OpeningView opening={opening} menu={inPane && actions} />}
      </QueryBody>
    </>
  );
}
