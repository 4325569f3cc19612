import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, size, space } from '../../constants/theme';
import { useHeaderVisibilityStyle } from '../../hooks/keyboard';
import { getPartyHref, navigateBack } from '../../services/navigation';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { Column, IconButton, PartyLine, Row, Touchable } from '../ui';
import { usePeer } from './usePeer';

/** The other party, linked to its profile or page, and the report and block menu. */
export function ThreadHeader({ conversation, hasBackButton, onReportMessage }) {
  const { t } = useTranslation();
  const peer = usePeer(conversation);
  const isUnverifiedPage = peer.kind === 'page' && !peer.verified;
  const caption = isUnverifiedPage
    ? t('openings:unverifiedPage')
    : conversation.identityRevealed[peer.id] && t('chat:reveal.byPeer');
  const peerLine = <PartyLine party={peer} caption={caption} />;
  const visibilityStyle = useHeaderVisibilityStyle();

  return (
    <Row gap="xxs" style={[styles.bar, hasBackButton && styles.withBackButton, visibilityStyle]}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label={t('common:back')}
          onPress={() => navigateBack('/inbox')}
        />
      )}
      <Column fill>
        {peer.id ? <Touchable href={getPartyHref(peer)}>{peerLine}</Touchable> : peerLine}
      </Column>
      {peer.id && <SafetyMenu target={peer} party={peer} onReportMessage={onReportMessage} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    borderBottomWidth: size.border,
    borderColor: colors.line,
  },
  withBackButton: { paddingStart: space.xs },
});
