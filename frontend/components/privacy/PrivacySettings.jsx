import { GUARDED_FIELDS } from '@levelpitch/domain/visibility.js';
import { GUARDIAN_FIELDS, isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { RevealRow } from '../chat/RevealRow';
import { Body } from '../layout';
import { Hint, LinkRow, RowGroup, Section, SwitchRow } from '../ui';
import { HiddenFrom, UnlockedBy } from './PageLists';
import { VisibilityRow, VisibilitySetting } from './Visibility';

/** Each switch has its own `useAction`, which ignores calls while it is running. */
function ProfileSwitch({ profile, name, confirmDialog }) {
  const { t } = useTranslation();
  const save = useAction(useUpdateProfile(profile.id), { confirmDialog });
  return (
    <SwitchRow
      title={t(`privacy:${name}.title`)}
      hint={t(`privacy:${name}.hint`)}
      value={profile[name]}
      onChange={(isSelected) => save.run({ [name]: isSelected })}
    />
  );
}

export function PrivacySettings({ profile }) {
  const { t } = useTranslation();
  const isGuardian = isGuardianProfile(profile);
  const fields = isGuardian ? GUARDIAN_FIELDS : GUARDED_FIELDS;
  const guardianSearchDialog = {
    title: t('youth:guardian.searchQuestion'),
    message: t('youth:guardian.searchMessage'),
    confirmLabel: t('privacy:searchable.title'),
    destructive: true,
  };
  const startAnonymityDialog = {
    title: t('privacy:anonymous.startQuestion'),
    message: t('privacy:anonymous.startMessage'),
    confirmLabel: t('privacy:anonymous.start'),
  };
  const endAnonymityDialog = {
    title: t('privacy:anonymous.endQuestion'),
    message: t('privacy:anonymous.endMessage'),
    confirmLabel: t('privacy:anonymous.end'),
    destructive: true,
  };
  return (
    <Body>
      <RowGroup>
        <ProfileSwitch
          profile={profile}
          name="searchable"
          confirmDialog={isGuardian ? guardianSearchDialog : undefined}
        />
        <ProfileSwitch
          profile={profile}
          name="anonymous"
          confirmDialog={profile.anonymous ? endAnonymityDialog : startAnonymityDialog}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="eye-outline"
          title={t('privacy:viewAs.title')}
          hint={t('privacy:viewAs.hint')}
          href={`/profiles/${profile.id}/preview`}
        />
        <RevealRow profile={profile} />
        <LinkRow icon="ban-outline" title={t('privacy:blocked.title')} href="/blocked" />
      </RowGroup>
      <HiddenFrom profileId={profile.id} />
      <UnlockedBy profileId={profile.id} />
      <Section title={t('privacy:fields.title')}>
        <RowGroup>
          {fields.map((field) => (
            <VisibilitySetting
              key={field}
              profile={profile}
              field={field}
              Trigger={VisibilityRow}
            />
          ))}
        </RowGroup>
        {!isGuardian && <Hint>{t('privacy:fields.card')}</Hint>}
      </Section>
    </Body>
  );
}
