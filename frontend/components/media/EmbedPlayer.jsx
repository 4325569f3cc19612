import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../constants/theme';

// YouTube's player requires an app to identify itself by its id in the Referer header.
const HEADERS = { Referer: `https://${Constants.expoConfig.ios.bundleIdentifier}` };

/** Another site's player at `url`. */
export const EmbedPlayer = ({ url, title }) => (
  <WebView
    incognito
    allowsFullscreenVideo
    allowsInlineMediaPlayback
    mediaPlaybackRequiresUserAction={false}
    aria-label={title}
    source={{ uri: url, headers: HEADERS }}
    onOpenWindow={({ nativeEvent }) => openURL(nativeEvent.targetUrl)}
    containerStyle={StyleSheet.absoluteFill}
    style={styles.page}
  />
);

const styles = StyleSheet.create({ page: { backgroundColor: colors.clear } });
