import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useSearchResults } from '../../hooks/finding';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { buildSearchHref, getDefaultSearch } from '../../services/searchParams';
import { useAccount, useActor } from '../../store/session';
import { ResultCard } from '../finding/Result';
import { useOccupationLabel } from '../profile/PersonCard';
import { CardsSkeleton, QueryResult, Section, TextButton } from '../ui';
import { FollowCard } from './FollowCard';

const SUGGESTION_COUNT = 3;

function SuggestedPerson({ item: person }) {
  const { getLabel } = useI18n();
  const job = useOccupationLabel(person);
  return <FollowCard party={person} caption={joinDetails(job, getLabel('level', person.level))} />;
}

function SuggestionList({ title, list, search, ItemCard = ResultCard }) {
  const { t } = useTranslation();
  const { id } = useActor();
  const results = useSearchResults(list, search, SUGGESTION_COUNT);
  const suggestions = results.data?.filter((item) => item.id !== id);
  // Suggestions are optional, so only the screen's main list reports a failed request.
  const hasFailed = !suggestions && results.error;
  if (hasFailed || suggestions?.length === 0) return null;
  return (
    <Section
      title={title}
      aside={
        <TextButton
          label={t('feed:seeAll')}
          description={t('common:moreOf', { name: title })}
          href={buildSearchHref(list, search)}
        />
      }
    >
      <QueryResult query={results} skeleton={<CardsSkeleton count={1} />}>
        {() => suggestions.map((item) => <ItemCard key={item.id} item={item} />)}
      </QueryResult>
    </Section>
  );
}

/** Clubs and people at the level of the acting profile or page. */
export function FollowSuggestions() {
  const { t } = useTranslation();
  const { emailVerified } = useAccount();
  const { level, category } = useActor();
  return (
    <>
      <SuggestionList
        title={t(level ? 'feed:clubs' : 'finding:kind.club')}
        list="board"
        search={{ level, kind: 'club' }}
      />
      {emailVerified && (
        <SuggestionList
          title={t(level ? 'feed:people' : 'common:nav.people')}
          list="people"
          search={{ level, category }}
          ItemCard={SuggestedPerson}
        />
      )}
    </>
  );
}

/** Whom to follow and, for a professional's profile, the openings that fit it. */
export function AtYourLevel() {
  const { t } = useTranslation();
  const actor = useActor();
  return (
    <>
      <FollowSuggestions />
      {actor.kind === 'profile' && !isGuardianProfile(actor) && (
        <SuggestionList
          title={t('feed:openings')}
          list="board"
          search={{ ...getDefaultSearch(actor), kind: 'opening' }}
        />
      )}
    </>
  );
}
