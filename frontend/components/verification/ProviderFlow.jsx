import { parseUrl } from '@levelpitch/domain/embeds.js';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { colors } from '../../constants/theme';
import { useBottomInset } from '../../hooks/keyboard';
import { getServerOrigin } from '../../services/serverOrigin';
import { showToast } from '../../store/overlays';
import { IconButton, Overlays, Row, Text } from '../ui';

const WEB_VIEW_SCHEME = /^(https?|about|blob|data):/;

/** Compares the host name without the port, which differs from the server's in development. */
function isReturnUrl(url) {
  const { hostname, pathname } = parseUrl(url) ?? {};
  return pathname === '/verification' && hostname === new URL(getServerOrigin()).hostname;
}

/** Shows the provider's `url` in a web view. Calls `onEnd` when the server redirects back. */
export function ProviderFlow({ url, onEnd }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  useEffect(() => {
    // Android's web view does not ask for it before a file input opens the camera.
    if (Platform.OS === 'android') requestCameraPermissionsAsync();
  }, []);

  function handleError() {
    onEnd();
    showToast(t('errors:identity_unavailable'), 'danger');
  }

  function shouldStartLoad(request) {
    // A provider can hand over to another app, such as a bank's.
    if (!WEB_VIEW_SCHEME.test(request.url)) {
      openURL(request.url).catch(() => showToast(t('account:identity.appMissing'), 'danger'));
      return false;
    }
    if (!isReturnUrl(request.url)) return true;
    onEnd();
    return false;
  }

  return (
    <Modal
      animationType="slide"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onEnd}
    >
      {/* iOS's web view avoids the keyboard by itself. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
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
          // Otherwise Android loads a new window into a view that it never shows.
          setSupportMultipleWindows={false}
          source={{ uri: url }}
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={shouldStartLoad}
          onError={handleError}
          containerStyle={{ marginBottom: bottomInset }}
        />
      </KeyboardAvoidingView>
      <Overlays />
    </Modal>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.canvas } });
