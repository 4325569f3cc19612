import { EMBED_PROVIDERS, parseEmbed, parseUrl } from '@levelpitch/domain/embeds.js';
import { onlineManager } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../constants/theme';
import { usePlayback } from '../../hooks/usePlayback';
import { showToast } from '../../store/overlays';
import { Column, Hint, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { EmbedPlayer } from './EmbedPlayer';
import { MediaFrame } from './MediaFrame';

const PORTRAIT_DIMENSIONS = { width: 9, height: 16 };

function addAutoplay(embedUrl) {
  const url = new URL(embedUrl);
  url.searchParams.set('autoplay', '1');
  return url.href;
}

function LinkSummary({ icon, filled, title, hint, children }) {
  return (
    <Row gap="md" style={styles.summary}>
      <View style={[styles.tile, filled && styles.filledTile]}>
        <Icon name={icon} size="lg" tone={filled ? 'canvas' : 'brand'} />
      </View>
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Hint numberOfLines={1}>{hint}</Hint>
      </Column>
      {children}
    </Row>
  );
}

function PlainLink({ url, title }) {
  const hostname = parseUrl(url)?.hostname ?? url;
  return (
    <Touchable role="link" onPress={() => openURL(url)} style={styles.card}>
      <LinkSummary icon="link" title={title ?? hostname} hint={title ? hostname : url}>
        <Icon name="open-outline" size="lg" tone="soft" />
      </LinkSummary>
    </Touchable>
  );
}

function PlayableLink({ url, embed, title, isVisible }) {
  const { t } = useTranslation();
  const { activeUrl, play, stop } = usePlayback(url, isVisible);
  const provider = EMBED_PROVIDERS[embed.provider].name;
  const label = title ?? t('feed:embed.title', { provider });

  function startPlayback() {
    if (onlineManager.isOnline()) play(addAutoplay(embed.url));
    else showToast(t('errors:offline'), 'danger');
  }

  return (
    <View style={styles.card}>
      <Row gap={null}>
        <Touchable
          aria-expanded={Boolean(activeUrl)}
          onPress={activeUrl ? stop : startPlayback}
          style={styles.toggle}
        >
          <LinkSummary
            filled
            icon={activeUrl ? 'stop' : 'play'}
            title={label}
            hint={activeUrl ? t('common:close') : t('feed:embed.play', { provider })}
          />
        </Touchable>
        <IconButton
          role="link"
          icon="open-outline"
          tone="soft"
          label={t('feed:embed.open', { provider })}
          onPress={() => openURL(url)}
        />
      </Row>
      {activeUrl && (
        <MediaFrame dimensions={embed.provider === 'tiktok' ? PORTRAIT_DIMENSIONS : null}>
          <EmbedPlayer url={activeUrl} title={label} />
        </MediaFrame>
      )}
    </View>
  );
}

/** A user's link. A supported one plays inline, and its site is contacted only after a tap. */
export function LinkPreview(props) {
  const embed = parseEmbed(props.url);
  return embed ? <PlayableLink embed={embed} {...props} /> : <PlainLink {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.control, backgroundColor: colors.raised },
  toggle: { flex: 1 },
  summary: { padding: space.md - space.xxs },
  tile: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  filledTile: { borderRadius: radius.pill, backgroundColor: colors.brand },
});
