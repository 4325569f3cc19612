import { AUDIENCES } from '@levelpitch/domain/visibility.js';
import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '../../../../components/layout';
import { WithheldFields } from '../../../../components/privacy/WithheldFields';
import { ProfileHeader, ProfileSections } from '../../../../components/profile/ProfileView';
import { DetailSkeleton, QueryResult, SegmentedControl } from '../../../../components/ui';
import { RepresentativeSummary } from '../../../../components/youth/RepresentativeSummary';
import { YouthBanner } from '../../../../components/youth/YouthBanner';
import { usePreview } from '../../../../hooks/privacy';
import { useAccount } from '../../../../store/session';

const ProfessionalPreview = ({ profile }) => (
  <>
    <ProfileHeader profile={profile} />
    <ProfileSections profile={profile} />
    <WithheldFields profile={profile} />
  </>
);

export default function ViewAs() {
  const { t } = useTranslation();
  const { id, as = AUDIENCES[0] } = useLocalSearchParams();
  const title = t('privacy:viewAs.title');
  const audiences = AUDIENCES.map((value) => ({ value, label: t(`privacy:viewAs.${value}`) }));
  const isGuardian = useAccount().actors.some(
    (actor) => actor.id === id && isGuardianProfile(actor),
  );
  const Preview = isGuardian && as !== 'anyone' ? RepresentativeSummary : ProfessionalPreview;
  return (
    <Screen title={title}>
      <Body>
        <SegmentedControl
          label={title}
          options={audiences}
          value={as}
          onChange={(value) => router.setParams({ as: value })}
        />
        {isGuardian && (
          <YouthBanner title={t('youth:guardian.title')} message={t('youth:guardian.exposure')} />
        )}
        <QueryResult query={usePreview(id, as)} skeleton={<DetailSkeleton />}>
          {(profile) => <Preview profile={profile} />}
        </QueryResult>
      </Body>
    </Screen>
  );
}
