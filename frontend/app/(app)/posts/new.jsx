import { useTranslation } from 'react-i18next';
import { NewPostForm } from '../../../components/feed/NewPostForm';
import { Body, Screen } from '../../../components/layout';
import { ErrorState } from '../../../components/ui';
import { useAccount, useActorId } from '../../../store/session';

export default function NewPost() {
  const { t } = useTranslation();
  const { emailVerified } = useAccount();
  const actorId = useActorId();
  return (
    <Screen title={t('feed:composer.title')}>
      {emailVerified ? (
        <NewPostForm key={actorId} />
      ) : (
        <Body>
          <ErrorState error={{ code: 'email_unconfirmed' }} />
        </Body>
      )}
    </Screen>
  );
}
