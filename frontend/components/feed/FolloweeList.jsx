import { useFollowees } from '../../hooks/follows';
import { useI18n } from '../../hooks/useI18n';
import { getPartyHref } from '../../services/navigation';
import { Column, InlineList, PartyLine, Row, RowBody, RowGroup, Touchable } from '../ui';
import { FollowButton } from './FollowButton';

function FolloweeRow({ party }) {
  const { t, formatMonth } = useI18n();
  const caption = t('profile:spell.current', { from: formatMonth(party.since) });
  return (
    <Row>
      <Column fill>
        <Touchable href={getPartyHref(party)}>
          <RowBody>
            <PartyLine party={party} caption={caption} />
          </RowBody>
        </Touchable>
      </Column>
      <FollowButton party={party} />
    </Row>
  );
}

export const FolloweeList = ({ empty }) => (
  <InlineList
    list={useFollowees()}
    Container={RowGroup}
    renderItem={(party) => <FolloweeRow party={party} />}
    empty={empty}
  />
);
