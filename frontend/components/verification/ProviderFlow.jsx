import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { colors } from '../../constants/theme';
import { IconButton, Row, Text } from '../ui';

/** Shows the provider's `url` in a web view. Calls `onEnd` when the server redirects back. */
export function ProviderFlow({ url, onEnd }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  function shouldStartLoad(request) {
    const { origin, pathname } = new URL(request.url);
    const isReturnUrl = origin !== new URL(url).origin && pathname === '/verification';
    if (isReturnUrl) onEnd();
    return !isReturnUrl;
  }
  return (
    <Modal animationType="slide" onRequestClose={onEnd}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row>
          <IconButton icon="close" label={t('common:close')} onPress={onEnd} />
          <Text variant="strong">{t('account:identity.title')}</Text>
        </Row>
        <WebView
          incognito
          allowsInlineMediaPlayback
          source={{ uri: url }}
          onShouldStartLoadWithRequest={shouldStartLoad}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.canvas } });
