import { Link } from 'expo-router';
import { tokenize } from 'linkifyjs';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { Text } from './Text';

const ALLOWED_SCHEME = /^(https?|mailto):/i;

function renderToken(token, index, linkTone) {
  const href = token.toHref('https');
  if (!token.isLink || !ALLOWED_SCHEME.test(href)) return token.toString();
  return (
    <Link
      key={index}
      href={href}
      target="_blank"
      rel="noopener noreferrer"
      style={[styles.link, { color: colors[linkTone] }]}
    >
      {token.toString()}
    </Link>
  );
}

/** Selectable plain `text` whose web and e-mail addresses can be tapped. */
export function LinkedText({ text, linkTone = 'brand', ...props }) {
  return (
    <Text selectable {...props}>
      {tokenize(text).map((token, index) => renderToken(token, index, linkTone))}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
