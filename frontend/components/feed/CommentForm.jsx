import { commentInput } from '@levelpitch/domain/inputs/post.js';
import { useTranslation } from 'react-i18next';
import { useCreateComment } from '../../hooks/posts';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useActor } from '../../store/session';
import { useStopHidingAction } from '../chat/useStopHidingAction';
import { Form, FormError, TextField } from '../form';
import { Footer } from '../layout';
import { IconButton, TextButton } from '../ui';

const EMPTY_COMMENT = { text: '' };

export function CommentForm({ post, onCreated }) {
  const { t } = useTranslation();
  const { id: actorId, anonymous, alias, name } = useActor();
  const form = useForm({
    schema: commentInput,
    values: EMPTY_COMMENT,
    onSubmit: useCreateComment(post.id),
    onSuccess: () => {
      form.resetField('text');
      onCreated();
    },
  });
  // The form is reused after each comment, so an earlier success must not disable the guard.
  useLeaveGuard({ ...form, isSuccess: false });
  const stopHiding = useStopHidingAction(actorId, post.author, form.submit);

  return (
    <Form form={form}>
      <Footer>
        <FormError hideValidationError>
          {form.error?.code === 'hidden_from_page' && (
            <TextButton
              label={t('privacy:hide.stop')}
              onPress={stopHiding.run}
              busy={stopHiding.isBusy}
            />
          )}
        </FormError>
        <TextField
          inlineLabel
          name="text"
          enterKeyHint="send"
          readOnly={form.isSubmitting}
          label={t('feed:comments.writeAs', { name: anonymous ? alias : name })}
        >
          <IconButton
            icon="send"
            tone="brand"
            label={t('feed:comments.send')}
            disabled={!form.isDirty || form.isSubmitting}
            onPress={form.submit}
          />
        </TextField>
      </Footer>
    </Form>
  );
}
