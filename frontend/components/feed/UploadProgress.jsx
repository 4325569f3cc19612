import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size } from '../../constants/theme';
import { Column, Row, Text, TextButton, ProgressBar } from '../ui';

/** `progress` is from 0 to 1. At 1 the server is checking the file. */
export function UploadProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  const percent = Math.floor(progress * 100);
  const label = t(progress < 1 ? 'feed:composer.uploading' : 'feed:composer.processing', {
    percent,
  });
  return (
    <Row gap="lg" style={styles.row}>
      <Column fill gap="sm">
        <Text variant="label">{label}</Text>
        <ProgressBar label={label} percent={percent} />
      </Column>
      <TextButton label={t('common:cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control },
});
