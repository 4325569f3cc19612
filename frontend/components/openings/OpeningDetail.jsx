import { useOpening } from '../../hooks/openings';
import { useActor, useIsOwn } from '../../store/session';
import { ApplyButton } from '../applications/Apply';
import { BackHeader, Body, Footer, QueryBody } from '../layout';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { ShareButton } from '../sharing/ShareButton';
import { Column, Row } from '../ui';
import { Advert, Publisher } from './Advert';
import { FitChecklist } from './FitChecklist';
import { ManageOpening } from './ManageOpening';
import { SaveButton } from './OpeningCard';

function OpeningActions({ opening }) {
  const isOwn = useIsOwn(opening.page.id);
  return (
    <>
      <ShareButton url={opening.shareUrl} />
      {!isOwn && <SaveButton opening={opening} />}
      <SafetyMenu target={opening} party={opening.page} />
    </>
  );
}

function OpeningView({ opening, menu }) {
  const { page, status } = opening;
  const isOwn = useIsOwn(page.id);
  const isActingAsPage = useActor().id === page.id;
  return (
    <>
      <Body>
        <Row gap={null}>
          <Column fill>
            <Publisher opening={opening} href={`/pages/${page.id}`} />
          </Column>
          {menu}
        </Row>
        <Advert opening={opening}>
          {isOwn ? <ManageOpening opening={opening} /> : <FitChecklist opening={opening} />}
        </Advert>
      </Body>
      {!isActingAsPage && status !== 'draft' && (
        <Footer>
          <ApplyButton opening={opening} />
        </Footer>
      )}
    </>
  );
}

/** Rendered as a screen or, with `inPane`, in the detail pane, which has no header bar. */
export function OpeningDetail({ id, inPane }) {
  const query = useOpening(id);
  const actions = query.data && <OpeningActions opening={query.data} />;
  return (
    <>
      {!inPane && <BackHeader>{actions}</BackHeader>}
      <QueryBody query={query}>
        {(opening) => <OpeningView opening={opening} menu={inPane && actions} />}
      </QueryBody>
    </>
  );
}
