import { MAX_VIDEO_MEGABYTES, MAX_VIDEO_MINUTES } from '@levelpitch/domain/videoLimits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useErrorFormatter } from '../../hooks/useErrorFormatter';
import { pickPhoto } from '../../services/photoPicker';
import { pickVideo } from '../../services/videoPicker';
import { Field, useField } from '../form';
import { DurationBadge } from '../media/DurationBadge';
import { LibraryDeniedNotice } from '../media/LibraryDeniedNotice';
import { MediaFrame } from '../media/MediaFrame';
import { Button, IconButton, Row } from '../ui';

function AttachmentPreview({ file, disabled, onRemove }) {
  const { t } = useTranslation();
  const image = file.kind === 'video' ? file.poster : file;
  return (
    <MediaFrame dimensions={image} imageUrl={image?.uri} alt={t(`feed:composer.${file.kind}`)}>
      {file.kind === 'video' && <DurationBadge durationMs={file.durationMs} />}
      <View style={styles.remove}>
        <IconButton
          icon="close"
          label={t('common:remove')}
          disabled={disabled}
          onPress={onRemove}
        />
      </View>
    </MediaFrame>
  );
}

/** Edits the draft's `file`: a picked photo or video that is uploaded when the post is published. */
export function AttachmentField({ disabled }) {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const { value: file, onChange, registerInput, errorMessage } = useField('file');
  const uploadErrorMessage = useField('mediaUrl').errorMessage;
  const [pickError, setPickError] = useState(null);
  const isDenied = pickError?.code === 'library_denied';

  const pickAction = useAction(async (pickFile) => {
    setPickError(null);
    await pickFile().then(onChange, setPickError);
  });

  return (
    <Field
      hint={
        !file &&
        t('feed:composer.limits', { minutes: MAX_VIDEO_MINUTES, megabytes: MAX_VIDEO_MEGABYTES })
      }
      errorMessage={
        pickError && !isDenied ? formatError(pickError) : (errorMessage ?? uploadErrorMessage)
      }
      registerInput={registerInput}
    >
      {file ? (
        <AttachmentPreview file={file} disabled={disabled} onRemove={() => onChange(null)} />
      ) : (
        <Row wrap>
          <Button
            outlined
            grow
            icon="videocam-outline"
            label={t('feed:composer.video')}
            onPress={() => pickAction.run(pickVideo)}
          />
          <Button
            outlined
            grow
            icon="image-outline"
            label={t('feed:composer.photo')}
            onPress={() => pickAction.run(pickPhoto)}
          />
          {pickAction.isBusy && (
            <ActivityIndicator color={colors.brand} aria-label={t('common:loading')} />
          )}
        </Row>
      )}
      {isDenied && <LibraryDeniedNotice />}
    </Field>
  );
}

const styles = StyleSheet.create({
  remove: {
    position: 'absolute',
    top: space.sm,
    end: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});
