import { useTranslation } from 'react-i18next';
import { useUploadPhoto } from '../../hooks/media';
import { useAction } from '../../hooks/useAction';
import { useToggle } from '../../hooks/useToggle';
import { LibraryDeniedNotice } from '../media/LibraryDeniedNotice';
import { Avatar, Row, TextButton } from '../ui';
import { Field } from './Field';
import { useField } from './Form';

/** Edits `photoUrl`. `party` determines the placeholder avatar. */
export function PhotoField({ party, label, aside }) {
  const { t } = useTranslation();
  const { value, onChange, registerInput, errorMessage, setUploading } = useField('photoUrl');
  const uploadPhoto = useUploadPhoto(setUploading);
  const permissionNotice = useToggle();

  const uploadAction = useAction(async () => onChange((await uploadPhoto()) ?? value), {
    onError({ code }) {
      if (code === 'library_denied') permissionNotice.open();
      return code === 'library_denied';
    },
  });

  return (
    <Field label={label} aside={aside} errorMessage={errorMessage} registerInput={registerInput}>
      <Row wrap gap="lg">
        <Avatar party={{ ...party, photoUrl: value }} size="lg" />
        <TextButton
          icon="image-outline"
          label={t('common:choosePicture')}
          onPress={uploadAction.run}
          busy={uploadAction.isBusy}
        />
        {value && (
          <TextButton tone="soft" label={t('common:remove')} onPress={() => onChange(null)} />
        )}
      </Row>
      {permissionNotice.isOpen && <LibraryDeniedNotice />}
    </Field>
  );
}
