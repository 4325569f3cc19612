import { createPatch } from '@levelpitch/domain/inputs/patch.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { navigateBack, QueryBody, Screen } from '../../../../components/layout';
import { OpeningForm } from '../../../../components/openings/OpeningForm';
import { FormSkeleton } from '../../../../components/ui';
import { useOpening, useUpdateOpening } from '../../../../hooks/openings';

export default function EditOpening() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const update = useUpdateOpening(id);
  return (
    <Screen title={t('openings:edit')}>
      <QueryBody query={useOpening(id)} skeleton={<FormSkeleton />}>
        {(opening) => (
          <OpeningForm
            opening={opening}
            onSubmit={(edited) => update(createPatch(opening, edited))}
            onSuccess={() => navigateBack(`/openings/${id}`)}
          />
        )}
      </QueryBody>
    </Screen>
  );
}
