import { parseParagraphs } from '@levelpitch/domain/paragraphs.js';
import { Column, Row } from './Box';
import { Text } from './Text';

const BULLET_GLYPH = '•';

function Line({ text, isBullet }) {
  if (!isBullet) return <Text selectable>{text}</Text>;
  return (
    <Row top gap="md">
      <Text tone="brand" aria-hidden>
        {BULLET_GLYPH}
      </Text>
      <Column fill>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );
}

/** Renders plain `text`, preserving paragraphs and bullets. */
export function FormattedText({ text }) {
  return (
    <Column gap="md">
      {parseParagraphs(text).map((lines, paragraphIndex) => (
        <Column key={paragraphIndex} gap="xs">
          {lines.map((line, index) => (
            <Line key={index} {...line} />
          ))}
        </Column>
      ))}
    </Column>
  );
}
