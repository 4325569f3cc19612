import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { getPartyHref } from '../../services/navigation';
import { PartyLine, Row, Touchable } from '../ui';

/** The author and age of a post or comment, with its menu as `children`. */
export function AuthorLine({ item: { author, createdAt, editedAt }, children }) {
  const { t, formatTimeAgo } = useI18n();
  return (
    <Row gap={null} style={styles.line}>
      <Touchable href={getPartyHref(author)} style={styles.link}>
        <PartyLine
          party={author}
          caption={joinDetails(formatTimeAgo(createdAt), editedAt && t('feed:edited'))}
        />
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { marginEnd: -space.sm }, link: { flex: 1 } });
