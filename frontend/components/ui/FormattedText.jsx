import { Column, Row } from './Box';
import { Text } from './Text';

// Word processors paste their bullets as symbols, dashes or private-use characters.
const BULLET_PATTERN = /^\s*(?:[•◦▪■●○‣·➢\uF0A7\uF0B7]\s*|[-–*]\s+)/;
const BULLET_GLYPH = '•';

function Line({ text }) {
  if (!BULLET_PATTERN.test(text)) return <Text selectable>{text}</Text>;
  return (
    <Row top gap="md">
      <Text tone="brand" aria-hidden>
        {BULLET_GLYPH}
      </Text>
      <Column fill>
        <Text selectable>{text.replace(BULLET_PATTERN, '')}</Text>
      </Column>
    </Row>
  );
}

/** Renders plain `text`, preserving paragraphs and bullets. */
export function FormattedText({ text }) {
  return (
    <Column gap="md">
      {text.split(/\n\s*\n/).map((paragraph, paragraphIndex) => (
        <Column key={paragraphIndex} gap="xs">
          {paragraph.split('\n').map((line, index) => (
            <Line key={index} text={line} />
          ))}
        </Column>
      ))}
    </Column>
  );
}
