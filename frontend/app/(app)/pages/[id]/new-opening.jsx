import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { createBlankOpening, OpeningForm } from '../../../../components/openings/OpeningForm';
import { OwnPageScreen } from '../../../../components/pages/OwnPageScreen';
import { useCreateOpening } from '../../../../hooks/openings';

export default function NewOpening() {
  const { t } = useTranslation();
  const create = useCreateOpening(useLocalSearchParams().id);
  return (
    <OwnPageScreen title={t('openings:new')}>
      {(page) => (
        <OpeningForm
          opening={createBlankOpening(page)}
          onSubmit={create}
          onSuccess={({ id }) => router.replace(`/openings/${id}`)}
        />
      )}
    </OwnPageScreen>
  );
}
