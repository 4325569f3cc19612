import { Avatar } from './Avatar';
import { PartyName, PartyTitle } from './Badge';
import { Column, Row } from './Box';
import { Hint } from './Text';

/** The avatar, name and `caption` of `party`, with trailing `children`. */
export function PartyLine({ party, caption, children, style }) {
  return (
    <Row gap="md" style={style}>
      <Avatar party={party} />
      <Column fill>
        <PartyName party={party} numberOfLines={2} />
        {Boolean(caption) && <Hint>{caption}</Hint>}
      </Column>
      {children}
    </Row>
  );
}

/** The header of a profile or page screen. `children` render under the name. */
export function PartyHeader({ party, menu, children }) {
  return (
    <Row gap="lg">
      <Avatar
        party={party}
        size="lg"
        ringed={party.kind === 'profile' && Boolean(party.photoUrl)}
      />
      <Column fill>
        <PartyTitle party={party} />
        {children}
      </Column>
      {menu && <Column>{menu}</Column>}
    </Row>
  );
}
