import { useTranslation } from 'react-i18next';
import { useShortlists } from '../../hooks/shortlists';
import { useToggle } from '../../hooks/useToggle';
import { Body, Footer } from '../layout';
import { Button, EmptyState, LinkRow, Notice, QueryResult, RowGroup, RowsSkeleton } from '../ui';
import { NewShortlistSheet } from './ShortlistNameSheet';

function ShortlistRows({ shortlists }) {
  const { t } = useTranslation();
  if (shortlists.length === 0)
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('shortlists:none')}
        message={t('shortlists:hint')}
      />
    );
  return (
    <RowGroup>
      {shortlists.map(({ id, name, profileIds }) => (
        <LinkRow
          key={id}
          icon="bookmark"
          iconTone="brand"
          title={name}
          hint={t('finding:people', { count: profileIds.length })}
          href={`/shortlists/${id}`}
        />
      ))}
    </RowGroup>
  );
}

export function ShortlistIndex({ pageId }) {
  const { t } = useTranslation();
  const newSheet = useToggle();
  return (
    <>
      <Body>
        <QueryResult query={useShortlists(pageId)} skeleton={<RowsSkeleton />}>
          {(shortlists) => <ShortlistRows shortlists={shortlists} />}
        </QueryResult>
        <Notice icon="eye-off-outline" message={t('shortlists:notTold')} />
      </Body>
      <Footer>
        <Button icon="add" label={t('shortlists:new')} onPress={newSheet.open} />
      </Footer>
      {newSheet.isOpen && <NewShortlistSheet pageId={pageId} onClose={newSheet.close} />}
    </>
  );
}
