import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { useTranslation } from 'react-i18next';
import {
  useDeleteShortlist,
  useRenameShortlist,
  useShortlistEntries,
} from '../../hooks/shortlists';
import { useAction } from '../../hooks/useAction';
import { useSelectedIds } from '../../hooks/useSelectedIds';
import { useToggle } from '../../hooks/useToggle';
import { Footer, navigateBack } from '../layout';
import { Button, EmptyState, Hint, IconButton, PagedList } from '../ui';
import { EntryCard } from './EntryCard';
import { ShortlistNameSheet } from './ShortlistNameSheet';

const MIN_COMPARED_PROFILES = 2;

export function ShortlistActions({ shortlist: { id, pageId, name } }) {
  const { t } = useTranslation();
  const renameSheet = useToggle();
  const renameShortlist = useRenameShortlist(id);
  const deleteShortlist = useDeleteShortlist(id);
  const deleteAction = useAction(
    () => deleteShortlist().then(() => navigateBack(`/pages/${pageId}/shortlists`)),
    {
      confirmDialog: {
        title: t('shortlists:remove.question', { name }),
        message: t('shortlists:remove.message'),
        confirmLabel: t('common:delete'),
        destructive: true,
      },
    },
  );
  return (
    <>
      <IconButton icon="create-outline" label={t('shortlists:rename')} onPress={renameSheet.open} />
      <IconButton icon="trash-outline" label={t('common:delete')} onPress={deleteAction.run} />
      {renameSheet.isOpen && (
        <ShortlistNameSheet
          title={t('shortlists:rename')}
          name={name}
          onSubmit={renameShortlist}
          onClose={renameSheet.close}
        />
      )}
    </>
  );
}

export function ShortlistDetail({ shortlist: { id, profileIds } }) {
  const { t } = useTranslation();
  const limit = MAX_COUNT.comparedProfiles;
  const selection = useSelectedIds(limit);
  const comparedIds = selection.ids.filter((profileId) => profileIds.includes(profileId));
  return (
    <>
      <PagedList
        list={useShortlistEntries(id)}
        extraData={selection.ids}
        renderItem={(entry) => (
          <EntryCard key={entry.id} shortlistId={id} entry={entry} selection={selection} />
        )}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('applications:none.status')}
            message={t('shortlists:hint')}
          >
            <Button label={t('openings:findCandidates')} href="/people" />
          </EmptyState>
        }
      />
      {profileIds.length >= MIN_COMPARED_PROFILES && (
        <Footer>
          {comparedIds.length < MIN_COMPARED_PROFILES ? (
            <Hint centered>{t('shortlists:compare.hint', { limit })}</Hint>
          ) : (
            <Button
              icon="git-compare-outline"
              label={t('shortlists:compare.action')}
              href={`/shortlists/${id}/compare?profileIds=${comparedIds}`}
            />
          )}
        </Footer>
      )}
    </>
  );
}
