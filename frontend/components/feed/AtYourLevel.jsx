import { useTranslation } from 'react-i18next';
import { useSearchResults } from '../../hooks/finding';
import { buildSearchHref, getDefaultSearch } from '../../services/searchParams';
import { useAccount, useActor } from '../../store/session';
import { ResultCard } from '../finding/Result';
import { CardsSkeleton, Hint, QueryResult, Section, TextButton } from '../ui';

const SUGGESTION_COUNT = 3;

function SuggestionList({ title, list, search }) {
  const { t } = useTranslation();
  const { id } = useActor();
  const results = useSearchResults(list, search, SUGGESTION_COUNT);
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
        {(items) => {
          const others = items.filter((item) => item.id !== id);
          return others.length === 0 ? (
            <Hint>{t('feed:noneYet')}</Hint>
          ) : (
            others.map((item) => <ResultCard key={item.id} item={item} />)
          );
        }}
      </QueryResult>
    </Section>
  );
}

/** Openings, clubs and people at the level of the acting profile or page. */
export function AtYourLevel() {
  const { t } = useTranslation();
  const { emailVerified } = useAccount();
  const actor = useActor();
  const { level, category } = actor;
  return (
    <>
      {actor.kind === 'profile' && (
        <SuggestionList
          title={t('feed:openings')}
          list="board"
          search={{ ...getDefaultSearch(actor), kind: 'opening' }}
        />
      )}
      {emailVerified && (
        <SuggestionList title={t('feed:people')} list="people" search={{ level, category }} />
      )}
      <SuggestionList title={t('feed:clubs')} list="board" search={{ level, kind: 'club' }} />
    </>
  );
}
