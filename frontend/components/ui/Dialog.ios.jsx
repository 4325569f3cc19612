import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

/**
 * The system alert. A `Modal` that closes together with the sheet beneath it leaves an invisible
 * view controller that blocks all touches.
 */
export function Dialog({ title, message, confirmLabel, destructive, onClose }) {
  const { t } = useTranslation();
  const cancelLabel = t(confirmLabel ? 'common:cancel' : 'common:close');

  useEffect(() => {
    const cancelButton = { text: cancelLabel, style: 'cancel', onPress: () => onClose(false) };
    const confirmButton = {
      text: confirmLabel,
      style: destructive ? 'destructive' : 'default',
      onPress: () => onClose(true),
    };
    Alert.alert(title, message, confirmLabel ? [cancelButton, confirmButton] : [cancelButton]);
  }, [title, message, cancelLabel, confirmLabel, destructive, onClose]);

  return null;
}
