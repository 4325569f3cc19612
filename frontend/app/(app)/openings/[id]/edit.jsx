import { createPatch } from '@levelpitch/domain/inputs/patch.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../../components/layout';
import { OpeningEditor } from '../../../../components/openings/OpeningEditor';
import { OwnOpeningScreen } from '../../../../components/openings/OwnOpeningScreen';
import { useUpdateOpening } from '../../../../hooks/openings';

export default function EditOpening() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const updateOpening = useUpdateOpening(id);
  return (
    <OwnOpeningScreen title={t('openings:edit')}>
      {(opening) => (
        <OpeningEditor
          page={opening.page}
          opening={opening}
          draftKey={id}
          onSubmit={(edited) => updateOpening(createPatch(opening, edited))}
          onSuccess={() => navigateBack(`/openings/${id}`)}
        />
      )}
    </OwnOpeningScreen>
  );
}
