import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { navigateBack, Screen } from '../../../../components/layout';
import { ConfirmationRequest } from '../../../../components/pages/ConfirmationRequest';
import { Button, EmptyState, Notice, PagedList } from '../../../../components/ui';
import { useConfirmations } from '../../../../hooks/pages';

export default function Confirmations() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const requests = useConfirmations(id);
  const hasPendingRequest = requests.data?.some(({ status }) => status === 'pending');
  return (
    <Screen title={t('pages:confirmations.title')}>
      <PagedList
        list={requests}
        header={
          hasPendingRequest ? (
            <Notice
              icon="ribbon-outline"
              tone="good"
              message={t('pages:confirmations.confirmed.message')}
            />
          ) : null
        }
        renderItem={(request) => <ConfirmationRequest pageId={id} request={request} />}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title={t('pages:confirmations.none')}
            message={t('pages:confirmations.hint')}
          >
            <Button outlined label={t('common:done')} onPress={navigateBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
