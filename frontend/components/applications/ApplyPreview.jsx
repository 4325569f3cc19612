import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { useApplicationPreview } from '../../hooks/applications';
import { useValue } from '../form';
import { PersonSummary } from '../profile/PersonCard';
import { ProfileSections } from '../profile/ProfileView';
import { CardsSkeleton, Panel, QueryResult, Section } from '../ui';

/** The profile chosen in the Apply form, exactly as the opening's page would see it. */
export function ApplyPreview({ opening }) {
  const { t } = useTranslation();
  const [profileId, shareDetails] = useValue(['profileId', 'shareDetails']);
  const query = useApplicationPreview(opening.id, { profileId, shareDetails });
  return (
    <Section title={t('applications:apply.preview')} hint={t('applications:apply.privacy')}>
      <QueryResult query={query} skeleton={<CardsSkeleton count={1} />}>
        {(profile) => (
          <Panel style={styles.preview}>
            <PersonSummary person={profile} />
            <ProfileSections profile={profile} />
          </Panel>
        )}
      </QueryResult>
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { borderStyle: 'dashed', borderColor: colors.edge, backgroundColor: colors.canvas },
});
