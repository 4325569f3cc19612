import { postDraftInput } from '@levelpitch/domain/inputs/post.js';
import { useTranslation } from 'react-i18next';
import { useUpdatePost } from '../../hooks/posts';
import { useForm } from '../../hooks/useForm';
import { useIsEditable } from '../../hooks/useIsEditable';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { FormBody, SubmitButton } from '../form';
import { navigateBack } from '../layout';
import { Button, Notice } from '../ui';
import { PostFields } from './PostFields';
import { PostMedia } from './PostMedia';

export function EditPostForm({ post }) {
  const { t } = useTranslation();
  const updatePost = useUpdatePost(post.id);
  const isEditable = useIsEditable(post);
  const returnToPost = () => navigateBack(`/posts/${post.id}`);
  const form = useForm({
    schema: postDraftInput,
    values: { text: post.text, linkUrl: post.linkUrl ?? '', file: post.media },
    onSubmit: ({ text, linkUrl }) => updatePost({ text, linkUrl }),
    onSuccess: returnToPost,
  });
  useLeaveGuard(form);

  const buttons = isEditable ? (
    <SubmitButton label={t('common:save')} />
  ) : (
    <>
      <Notice
        tone="warning"
        message={t(post.isOwn ? 'errors:edit_window_closed' : 'errors:not_yours')}
      />
      <Button outlined label={t('common:back')} onPress={returnToPost} />
    </>
  );
  return (
    <FormBody form={form} buttons={buttons}>
      <PostFields tall readOnly={!isEditable}>
        {post.media && <PostMedia post={post} />}
      </PostFields>
    </FormBody>
  );
}
