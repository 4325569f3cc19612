import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { appId } from '../../constants/identifiers.json';
import { colors } from '../../constants/theme';

// YouTube's player requires an app to identify itself by its id in the Referer header.
const HEADERS = { Referer: `https://${appId}` };

function openInBrowser(url) {
  if (url.startsWith('https://')) openURL(url);
}

/** Another site's player at `url`. Links that leave the player open in the browser. */
export function EmbedPlayer({ url, title }) {
  return (
    <WebView
      incognito
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      accessibilityLabel={title}
      source={{ uri: url, headers: HEADERS }}
      onOpenWindow={({ nativeEvent }) => openInBrowser(nativeEvent.targetUrl)}
      containerStyle={StyleSheet.absoluteFill}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.clear } });
