import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space, width } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { LanguageChip } from '../account/Language';
import { Body, navigateBack, Screen } from '../layout';
import {
  Column,
  IconButton,
  PITCH_RATIO,
  PitchMarkings,
  Row,
  Text,
  TwoToneTitle,
  Wordmark,
} from '../ui';
import { LevelArtwork } from './LevelArtwork';

const FADE_GRADIENT = { colors: [colors.clear, colors.canvas], locations: [0.25, 0.55] };
// In a shorter window the form reaches the pitch, whose lines must not cross the text.
const MIN_FULL_BACKDROP_HEIGHT = 720;

function Backdrop() {
  const isCompact = useWindowDimensions().height < MIN_FULL_BACKDROP_HEIGHT;
  return (
    <View style={[styles.backdrop, isCompact && styles.compactBackdrop]}>
      <View style={styles.pitch}>
        <PitchMarkings />
      </View>
      <LinearGradient {...FADE_GRADIENT} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** Layout of the signed-out screens. `isFirst` shows the wordmark instead of a back button. */
export function AuthScreen({ title, headlineKey, subtitle, isFirst, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  return (
    <Screen title={title} header={isWide ? null : <Backdrop />} full>
      <Row fill gap={null} style={styles.panes}>
        <Column fill>
          <Row spread wrap style={styles.bar}>
            {isFirst ? (
              <Wordmark />
            ) : (
              <IconButton
                icon="chevron-back"
                label={t('common:back')}
                onPress={() => navigateBack('/welcome')}
              />
            )}
            <LanguageChip />
          </Row>
          <Body refreshable={false} style={[styles.body, isWide && styles.centered]}>
            <Column gap="sm" style={styles.heading}>
              <TwoToneTitle textKey={headlineKey} variant="hero" />
              <Text tone="soft">{subtitle}</Text>
            </Column>
            {children}
          </Body>
        </Column>
        {isWide && <LevelArtwork />}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
  compactBackdrop: { height: '45%' },
  pitch: { height: '50%', aspectRatio: PITCH_RATIO, transform: [{ rotate: '-24deg' }] },
  panes: { alignItems: 'stretch' },
  bar: { padding: space.lg },
  body: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: width.form,
    alignSelf: 'center',
  },
  centered: { justifyContent: 'center' },
  heading: { paddingBottom: space.sm },
});
