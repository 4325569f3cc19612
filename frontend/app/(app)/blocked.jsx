import { useTranslation } from 'react-i18next';
import { Body, navigateBack, Screen } from '../../components/layout';
import { PartyRow } from '../../components/privacy/PartyRow';
import { ReportBlockedMessage } from '../../components/privacy/ReportBlockedMessage';
import { Button, EmptyState, Hint, InlineList, RowGroup } from '../../components/ui';
import { useBlocked, useUnblock } from '../../hooks/privacy';
import { useActor } from '../../store/session';

export default function Blocked() {
  const { t } = useTranslation();
  const unblock = useUnblock();
  return (
    <Screen title={t('privacy:blocked.title')}>
      <Body>
        <Hint>{t('privacy:blocked.hint', { own: useActor().name })}</Hint>
        <InlineList
          list={useBlocked()}
          Container={RowGroup}
          renderItem={(party) => (
            <PartyRow party={party} label={t('privacy:blocked.unblock')} onRemove={unblock}>
              <ReportBlockedMessage party={party} />
            </PartyRow>
          )}
          empty={
            <EmptyState
              icon="ban-outline"
              title={t('privacy:blocked.none')}
              message={t('privacy:blocked.how')}
            >
              <Button outlined label={t('common:done')} onPress={navigateBack} />
            </EmptyState>
          }
        />
      </Body>
    </Screen>
  );
}
