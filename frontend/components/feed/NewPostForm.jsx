import { postDraftInput } from '@levelpitch/domain/inputs/post.js';
import { useTranslation } from 'react-i18next';
import { useCreatePost } from '../../hooks/posts';
import { usePreview } from '../../hooks/privacy';
import { useAttachmentUpload } from '../../hooks/useAttachmentUpload';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useActor } from '../../store/session';
import { FormBody, SubmitButton } from '../form';
import { navigateBack } from '../layout';
import { Notice, PartyLine } from '../ui';
import { AttachmentField } from './AttachmentField';
import { PostFields } from './PostFields';
import { UploadProgress } from './UploadProgress';

const EMPTY_DRAFT = { text: '', linkUrl: '', mediaUrl: null, file: null };

/** Shows `profile` as readers will see it, which is not how its owner does. */
function ProfileAuthor({ profile: { id, kind, alias, anonymous } }) {
  const { t } = useTranslation();
  const { data: publicProfile = { id, kind, name: alias } } = usePreview(id, 'anyone');
  return (
    <>
      <PartyLine party={publicProfile} caption={t('feed:composer.audience')} />
      {anonymous && <Notice icon="eye-off-outline" message={t('feed:composer.anonymous')} />}
    </>
  );
}

export function NewPostForm() {
  const { t } = useTranslation();
  const actor = useActor();
  const createPost = useCreatePost();
  const upload = useAttachmentUpload();
  const form = useForm({
    schema: postDraftInput,
    values: EMPTY_DRAFT,
    onSubmit: async ({ file, ...post }) =>
      createPost({ ...post, ...(file && (await upload.start(file))) }),
    successMessage: t('feed:composer.published'),
    onSuccess: () => navigateBack(),
  });
  useLeaveGuard(form);

  const canRetry = form.error && form.error.code !== 'invalid_input';
  const buttons = upload.isUploading ? (
    <UploadProgress progress={upload.progress} onCancel={upload.cancel} />
  ) : (
    <SubmitButton label={t(canRetry ? 'common:retry' : 'feed:composer.publish')} />
  );

  return (
    <FormBody form={form} buttons={buttons}>
      {actor.kind === 'profile' ? (
        <ProfileAuthor profile={actor} />
      ) : (
        <PartyLine party={actor} caption={t('feed:composer.audience')} />
      )}
      <PostFields readOnly={form.isSubmitting}>
        <AttachmentField disabled={form.isSubmitting} />
      </PostFields>
    </FormBody>
  );
}
