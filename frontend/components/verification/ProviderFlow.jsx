import { parseUrl } from '@levelpitch/domain/embeds.js';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { colors } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { getServerOrigin } from '../../services/serverOrigin';
import { showToast } from '../../store/overlays';
import { IconButton, Row, Text } from '../ui';

const WEB_VIEW_SCHEME = /^(https?|about|blob|data):/;

/** Compares the host name without the port, which differs from the server's in development. */
function isReturnUrl(url) {
  const { hostname, pathname } = parseUrl(url) ?? {};
  return pathname === '/verification' && hostname === new URL(getServerOrigin()).hostname;
}

/** Shows the provider's `url` in a web view. Calls `onEnd` when the server redirects back. */
export function ProviderFlow({ url, onEnd }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  function handleError() {
    onEnd();
    showToast(t('errors:identity_unavailable'), 'danger');
  }

  function shouldStartLoad(request) {
    // A provider can hand over to another app, such as a bank's.
    if (!WEB_VIEW_SCHEME.test(request.url)) {
      openURL(request.url).catch(handleError);
      return false;
    }
    if (!isReturnUrl(request.url)) return true;
    onEnd();
    return false;
  }

  return (
    <Modal animationType="slide" onRequestClose={onEnd}>
      {/* iOS's web view avoids the keyboard by itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={[styles.page, { paddingTop: top }]}
      >
        <Row>
          <IconButton icon="close" label={t('common:close')} onPress={onEnd} />
          <Text variant="strong">{t('account:identity.title')}</Text>
        </Row>
        <WebView
          incognito
          startInLoadingState
          // A camera preview is an inline video that starts without a tap.
          allowsInlineMediaPlayback
          mediaPlaybackRequiresUserAction={false}
          mediaCapturePermissionGrantType="grantIfSameHostElsePrompt"
          source={{ uri: url }}
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={shouldStartLoad}
          onError={handleError}
          containerStyle={{ marginBottom: bottomInset }}
        />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.canvas } });
