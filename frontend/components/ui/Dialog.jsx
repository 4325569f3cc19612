import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, space, width } from '../../constants/theme';
import { Row } from './Box';
import { Button } from './Button';
import { Panel } from './Card';
import { Text } from './Text';

/** Rendered by `showDialog`. Without `confirmLabel` it has only a Close button. */
export function Dialog({ title, message, confirmLabel, destructive, onClose }) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose(false)}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.content}
      >
        <Panel style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text tone="soft">{message}</Text>
          <Row wrap style={styles.buttons}>
            <Button
              outlined
              grow
              label={t(confirmLabel ? 'common:cancel' : 'common:close')}
              onPress={() => onClose(false)}
            />
            {confirmLabel && (
              <Button
                grow
                label={confirmLabel}
                onPress={() => onClose(true)}
                {...(destructive && { outlined: true, tone: 'danger' })}
              />
            )}
          </Row>
        </Panel>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: '100%', maxWidth: width.form, padding: space.xl },
  buttons: { marginTop: space.sm },
});
