import { getContactRefusal } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useYouthProfile } from '../../hooks/youth';
import { Body, Footer, QueryBody } from '../layout';
import { Button, Hint, InfoRow, Panel, Row, RowGroup, Section } from '../ui';
import { ContactActions } from './ContactActions';
import { RequestStatus } from './RequestStatus';
import { YouthSummary } from './YouthSummary';

const STEP_ICONS = {
  ask: 'paper-plane-outline',
  decide: 'hand-left-outline',
  talk: 'chatbubbles-outline',
};

function LatestRequest({ request }) {
  const { t } = useTranslation();
  const refusalCode = getContactRefusal(request, new Date());
  if (!refusalCode) return null;
  return (
    <Panel gap="xs">
      <RequestStatus request={request} />
      <Hint>{t(`errors:${refusalCode}`)}</Hint>
    </Panel>
  );
}

export function YouthDetail({ id }) {
  const { t } = useTranslation();
  return (
    <QueryBody query={useYouthProfile(id)}>
      {(youth) => (
        <>
          <Body>
            <YouthSummary large youth={youth} />
            <LatestRequest request={youth.request} />
            <Section title={t('youth:steps.title')}>
              <RowGroup>
                {Object.entries(STEP_ICONS).map(([step, icon]) => (
                  <InfoRow
                    key={step}
                    icon={icon}
                    iconTone="youth"
                    title={t(`youth:steps.${step}`)}
                  />
                ))}
              </RowGroup>
            </Section>
          </Body>
          <Footer>
            {/* Only the representative receives `relation`. */}
            {youth.relation ? (
              <Button label={t('common:edit')} href={`/my-youth/${id}`} />
            ) : (
              <Row wrap>
                <ContactActions prominent youth={youth} />
              </Row>
            )}
          </Footer>
        </>
      )}
    </QueryBody>
  );
}
