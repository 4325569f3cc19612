import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryBody, Screen } from '../../../components/layout';
import { FormSkeleton } from '../../../components/ui';
import { EditYouthForm } from '../../../components/youth/EditYouthForm';
import { useYouthProfile } from '../../../hooks/youth';

export default function EditYouth() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('youth:own.edit')}>
      <QueryBody query={useYouthProfile(id)} skeleton={<FormSkeleton />}>
        {(youth) =>
          youth.relation ? (
            <EditYouthForm youth={youth} />
          ) : (
            <Redirect href={`/youth/${youth.id}`} />
          )
        }
      </QueryBody>
    </Screen>
  );
}
