import { useTranslation } from 'react-i18next';
import { useRemoveEntry } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { useToggle } from '../../hooks/useToggle';
import { VisibilitySetting } from '../privacy/Visibility';
import { Button, Card, IconButton, Section } from '../ui';
import { ConfirmationControl } from './ConfirmationControl';
import { EntrySheet } from './EntrySheet';
import { ExperienceEntry } from './ExperienceEntry';

function EntryCard({ profile, entry }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const remove = useAction(useRemoveEntry(profile.id, entry.id), {
    confirmDialog: {
      title: t('profile:entry.removeQuestion'),
      message: t('profile:entry.removeMessage'),
      confirmLabel: t('common:remove'),
      destructive: true,
    },
  });
  const footer = (
    <>
      <ConfirmationControl profile={profile} entry={entry} />
      <IconButton
        icon="trash-outline"
        tone="soft"
        label={t('common:remove')}
        onPress={remove.run}
      />
    </>
  );
  return (
    <>
      <Card onPress={sheet.open} footer={footer}>
        <ExperienceEntry entry={entry} />
      </Card>
      {sheet.isOpen && <EntrySheet profile={profile} entry={entry} onClose={sheet.close} />}
    </>
  );
}

/**
 * Entries are saved individually, because a club's confirmation references one entry. Their
 * visibility is therefore also saved at once.
 */
export function ExperienceEditor({ profile }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  return (
    <Section
      title={t('profile:field.experience')}
      hint={t('profile:hint.experience')}
      aside={<VisibilitySetting profile={profile} field="experience" />}
    >
      {profile.experience.map((entry) => (
        <EntryCard key={entry.id} profile={profile} entry={entry} />
      ))}
      <Button outlined icon="add" label={t('profile:entry.add')} onPress={sheet.open} />
      {sheet.isOpen && <EntrySheet profile={profile} onClose={sheet.close} />}
    </Section>
  );
}
