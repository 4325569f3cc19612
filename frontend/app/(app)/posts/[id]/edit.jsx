import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EditPostForm } from '../../../../components/feed/EditPostForm';
import { QueryBody, Screen } from '../../../../components/layout';
import { FormSkeleton } from '../../../../components/ui';
import { usePost } from '../../../../hooks/posts';

export default function EditPost() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  return (
    <Screen title={t('feed:editPost')}>
      <QueryBody query={usePost(id)} skeleton={<FormSkeleton count={2} />}>
        {(post) => <EditPostForm post={post} />}
      </QueryBody>
    </Screen>
  );
}
