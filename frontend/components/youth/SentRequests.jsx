import { useI18n } from '../../hooks/useI18n';
import { useSentRequests } from '../../hooks/youth';
import { Screen } from '../layout';
import { Button, Divider, EmptyState, Hint, PagedList, Panel, Row, Text } from '../ui';
import { ConversationLink, RequestStatus } from './RequestStatus';
import { YouthLine } from './YouthSummary';

/** `children` are the actions offered. */
export function SentRequest({ request, children }) {
  const { t, formatTimeAgo } = useI18n();
  return (
    <Panel>
      {request.youth ? (
        <YouthLine youth={request.youth} />
      ) : (
        <Text variant="strong">{t('youth:request.unlisted', { alias: request.youthAlias })}</Text>
      )}
      <Text tone="soft">{request.message}</Text>
      <Divider />
      <Row spread wrap>
        <RequestStatus request={request} />
        <Hint>{formatTimeAgo(request.answeredAt ?? request.createdAt)}</Hint>
      </Row>
      {children}
    </Panel>
  );
}

export function SentRequests() {
  const { t } = useI18n();
  return (
    <Screen title={t('youth:requests')}>
      <PagedList
        list={useSentRequests()}
        renderItem={(request) => (
          <SentRequest request={request}>
            <ConversationLink request={request} outlined />
          </SentRequest>
        )}
        empty={
          <EmptyState
            icon="paper-plane-outline"
            title={t('youth:request.none')}
            message={t('youth:request.noneSent')}
          >
            <Button label={t('youth:space')} href="/youth" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
