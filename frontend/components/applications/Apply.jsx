import { applicationInput } from '@levelpitch/domain/inputs/hiring.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useApply } from '../../hooks/applications';
import { useForm } from '../../hooks/useForm';
import { useAccount, useActorId, useSession } from '../../store/session';
import { ConfirmEmailSheet } from '../account/ConfirmEmail';
import { ActorLine } from '../account/Switcher';
import { useStopHidingAction } from '../chat/useStopHidingAction';
import { ControlField, FormSheet, SwitchField, TextField, useValue } from '../form';
import { Button, OptionRow, PartyLine, Row, RowGroup, Text, TextButton } from '../ui';
import { ApplyPreview } from './ApplyPreview';

const ProfileChoice = ({ profiles, value, onChange }) => (
  <RowGroup>
    {profiles.map((profile) => (
      <OptionRow
        key={profile.id}
        selected={profile.id === value}
        onPress={() => onChange(profile.id)}
      >
        <ActorLine actor={profile} />
      </OptionRow>
    ))}
  </RowGroup>
);

function StopHiding({ page, onStopped }) {
  const { t } = useTranslation();
  const stop = useStopHidingAction(useValue('profileId'), page, onStopped);
  return (
    <TextButton label={t('applications:apply.stopHiding')} onPress={stop.run} busy={stop.isBusy} />
  );
}

function ApplySheet({ opening, profiles, profile, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: applicationInput,
    values: { profileId: profile.id, note: '', shareDetails: false },
    onSubmit: useApply(opening.id),
    successMessage: t('applications:apply.done'),
    onSuccess: onClose,
  });
  const recoveryAction = form.error?.code === 'hidden_from_page' && (
    <StopHiding page={opening.page} onStopped={form.submit} />
  );
  return (
    <FormSheet
      tall
      form={form}
      title={t('applications:apply.title')}
      submitLabel={t('applications:apply.send')}
      recoveryAction={recoveryAction}
      onClose={onClose}
    >
      <PartyLine party={opening.page} caption={opening.title} />
      {profiles.length > 1 && (
        <ControlField
          Control={ProfileChoice}
          name="profileId"
          label={t('applications:apply.profile')}
          profiles={profiles}
        />
      )}
      <TextField
        multiline
        name="note"
        label={t('applications:apply.note')}
        hint={t('applications:apply.noteHint')}
      />
      <RowGroup>
        <SwitchField
          name="shareDetails"
          title={t('applications:share.title')}
          hint={t('applications:share.hint')}
        />
      </RowGroup>
      <ApplyPreview opening={opening} />
    </FormSheet>
  );
}

function ApplyControl({ opening, profiles, profile, onApply }) {
  const { t } = useTranslation();
  const activeApplications = opening.ownApplications.filter(({ status }) => status !== 'withdrawn');
  const application = activeApplications.find(({ profileId }) => profileId === profile?.id);

  if (application) {
    return (
      <Row spread wrap>
        <Text variant="strong" tone="good">
          {t('errors:already_applied')}
        </Text>
        <Button outlined label={t('applications:view')} href={`/applications/${application.id}`} />
        {opening.status === 'open' && activeApplications.length < profiles.length && (
          <TextButton label={t('applications:apply.other')} onPress={onApply} />
        )}
      </Row>
    );
  }
  if (opening.status === 'closed')
    return (
      <Text variant="strong" tone="soft" centered>
        {t('errors:opening_closed')}
      </Text>
    );
  if (!profile) return <Button outlined label={t('applications:apply.needsProfile')} href="/new" />;
  return <Button label={t('applications:apply.as', { name: profile.name })} onPress={onApply} />;
}

/**
 * The Apply button, replaced by a status if already applied or the opening is closed. The sheet is
 * open while the `apply` URL param is set.
 */
export function ApplyButton({ opening }) {
  const { apply: applyParam } = useLocalSearchParams();
  const { actors, emailVerified } = useAccount();
  const actorId = useActorId();
  const activeActorId = useSession((session) => session.actorId);
  const profiles = actors.filter(({ kind }) => kind === 'profile');
  const findProfile = (profileId) => profiles.find(({ id }) => id === profileId);
  const profile = findProfile(actorId) ?? findProfile(activeActorId) ?? profiles[0];
  const sharedProps = { opening, profiles, profile };
  const ActiveSheet = emailVerified ? ApplySheet : ConfirmEmailSheet;
  return (
    <>
      <ApplyControl onApply={() => router.setParams({ apply: 'true' })} {...sharedProps} />
      {Boolean(applyParam && profile) && (
        <ActiveSheet onClose={() => router.setParams({ apply: undefined })} {...sharedProps} />
      )}
    </>
  );
}
