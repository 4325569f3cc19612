import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddEntry, useShortlists } from '../../hooks/shortlists';
import { useAction } from '../../hooks/useAction';
import { useToggle } from '../../hooks/useToggle';
import { useActor } from '../../store/session';
import {
  Button,
  FormSkeleton,
  Hint,
  IconButton,
  LinkRow,
  OptionRow,
  PartyLine,
  QueryResult,
  RowGroup,
  Sheet,
  Text,
} from '../ui';
import { NewShortlistSheet } from './ShortlistNameSheet';
import { useRemoveEntryAction } from './useRemoveEntryAction';

function ShortlistOption({ shortlist: { id, name, profileIds }, profile }) {
  const { t } = useTranslation();
  const addAction = useAction(useAddEntry(id, profile.id));
  const removeAction = useRemoveEntryAction(id, profile);
  const isListed = profileIds.includes(profile.id);
  return (
    <OptionRow
      role="checkbox"
      selected={isListed}
      onPress={isListed ? removeAction.run : addAction.run}
    >
      <Text>{name}</Text>
      <Hint>{t('finding:people', { count: profileIds.length })}</Hint>
    </OptionRow>
  );
}

function ShortlistPicker({ pageId, query, profile, onClose }) {
  const { t } = useTranslation();
  const newSheet = useToggle();
  return (
    <Sheet
      title={t('shortlists:add')}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <PartyLine party={profile} caption={t('shortlists:private')} />
      <QueryResult query={query} skeleton={<FormSkeleton count={1} />}>
        {(shortlists) => (
          <RowGroup>
            {shortlists.map((shortlist) => (
              <ShortlistOption key={shortlist.id} shortlist={shortlist} profile={profile} />
            ))}
            <LinkRow
              icon="add"
              iconTone="brand"
              tone="brand"
              endIcon={null}
              title={t('shortlists:new')}
              onPress={newSheet.open}
            />
          </RowGroup>
        )}
      </QueryResult>
      {newSheet.isOpen && (
        <NewShortlistSheet pageId={pageId} firstProfileId={profile.id} onClose={newSheet.close} />
      )}
    </Sheet>
  );
}

function Bookmark({ pageId, profile }) {
  const { t } = useTranslation();
  const [activeSheet, setActiveSheet] = useState(null);
  const closeSheet = () => setActiveSheet(null);
  const query = useShortlists(pageId);
  const isListed = query.data?.some(({ profileIds }) => profileIds.includes(profile.id));
  return (
    <>
      <IconButton
        icon={isListed ? 'bookmark' : 'bookmark-outline'}
        tone={isListed ? 'brand' : 'soft'}
        label={t(isListed ? 'shortlists:added' : 'shortlists:add')}
        onPress={() => setActiveSheet(query.data?.length === 0 ? 'firstShortlist' : 'picker')}
      />
      {activeSheet === 'picker' && (
        <ShortlistPicker pageId={pageId} query={query} profile={profile} onClose={closeSheet} />
      )}
      {activeSheet === 'firstShortlist' && (
        <NewShortlistSheet
          pageId={pageId}
          firstProfileId={profile.id}
          name={t('shortlists:defaultName')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** Saves `profile` to the acting page's shortlists. Renders nothing while a profile is acting. */
export function ShortlistButton({ profile }) {
  const actor = useActor();
  return actor.kind === 'page' && <Bookmark key={profile.id} pageId={actor.id} profile={profile} />;
}
