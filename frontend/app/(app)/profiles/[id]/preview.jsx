import { AUDIENCES } from '@levelpitch/domain/visibility.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '../../../../components/layout';
import { WithheldFields } from '../../../../components/privacy/WithheldFields';
import { ProfileHeader, ProfileSections } from '../../../../components/profile/ProfileView';
import { DetailSkeleton, QueryResult, SegmentedControl } from '../../../../components/ui';
import { usePreview } from '../../../../hooks/privacy';

export default function ViewAs() {
  const { t } = useTranslation();
  const { id, as = AUDIENCES[0] } = useLocalSearchParams();
  const title = t('privacy:viewAs.title');
  const audiences = AUDIENCES.map((value) => ({ value, label: t(`privacy:viewAs.${value}`) }));
  return (
    <Screen title={title}>
      <Body>
        <SegmentedControl
          label={title}
          options={audiences}
          value={as}
          onChange={(value) => router.setParams({ as: value })}
        />
        <QueryResult query={usePreview(id, as)} skeleton={<DetailSkeleton />}>
          {(profile) => (
            <>
              <ProfileHeader profile={profile} />
              <ProfileSections profile={profile} />
              <WithheldFields profile={profile} />
            </>
          )}
        </QueryResult>
      </Body>
    </Screen>
  );
}
