import { shortlistNoteInput } from '@levelpitch/domain/inputs/hiring.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useSetEntryNote } from '../../hooks/shortlists';
import { useForm } from '../../hooks/useForm';
import { useToggle } from '../../hooks/useToggle';
import { SelectionCheckbox } from '../applicants/SelectionCheckbox';
import { FormSheet, TextField } from '../form';
import { PersonSummary } from '../profile/PersonCard';
import { Card, CornerGap, PartyLine, Row, Text, TextButton } from '../ui';
import { InviteButton } from './InviteButton';
import { useRemoveEntryAction } from './useRemoveEntryAction';

function NoteSheet({ shortlistId, entry: { profile, note }, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: shortlistNoteInput,
    values: { note },
    onSubmit: useSetEntryNote(shortlistId, profile.id),
    onSuccess: onClose,
  });
  const title = t('shortlists:privateNote');
  return (
    <FormSheet form={form} title={title} submitLabel={t('common:save')} onClose={onClose}>
      <PartyLine party={profile} />
      <TextField multiline name="note" label={title} hint={t('shortlists:private')} />
    </FormSheet>
  );
}

export function EntryCard({ shortlistId, entry, selection }) {
  const { t } = useTranslation();
  const { profile, note } = entry;
  const noteSheet = useToggle();
  const removeAction = useRemoveEntryAction(shortlistId, profile);
  const footer = (
    <>
      <TextButton
        tone="soft"
        label={t('common:remove')}
        onPress={removeAction.run}
        busy={removeAction.isBusy}
      />
      <Row wrap gap="lg">
        <TextButton
          tone="ink"
          icon="create-outline"
          label={t('shortlists:privateNote')}
          onPress={noteSheet.open}
        />
        <InviteButton profile={profile} />
      </Row>
    </>
  );
  return (
    <>
      <Card
        href={`/shortlists/${shortlistId}/${profile.id}`}
        corner={<SelectionCheckbox name={profile.name} ids={[profile.id]} selection={selection} />}
        footer={footer}
      >
        <PersonSummary person={profile}>
          <CornerGap />
        </PersonSummary>
        {note && (
          <Text variant="small" style={styles.note}>
            {note}
          </Text>
        )}
      </Card>
      {noteSheet.isOpen && (
        <NoteSheet shortlistId={shortlistId} entry={entry} onClose={noteSheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingStart: space.md, borderStartWidth: space.xxs, borderColor: colors.brand },
});
