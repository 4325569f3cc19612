import { getPartyHref } from '../../services/navigation';
import { Card, PartyLine } from '../ui';
import { FollowButton } from './FollowButton';

/** A card that opens `party`, with its Follow button. */
export const FollowCard = ({ party, caption, ...link }) => (
  <Card
    highlighted={party.kind === 'page'}
    href={getPartyHref(party)}
    aside={<FollowButton party={party} />}
    {...link}
  >
    <PartyLine party={party} caption={caption} />
  </Card>
);
