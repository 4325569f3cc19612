import { commentInput } from '@levelpitch/domain/inputs/post.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import { useDeleteComment, useUpdateComment } from '../../hooks/posts';
import { useForm } from '../../hooks/useForm';
import { useToggle } from '../../hooks/useToggle';
import { FormSheet, TextField } from '../form';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { Column, LinkedText } from '../ui';
import { AuthorLine } from './AuthorLine';
import { OwnerActions } from './OwnerActions';

function EditCommentSheet({ comment, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: commentInput,
    values: { text: comment.text },
    onSubmit: useUpdateComment(comment.id),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('common:edit')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <TextField multiline name="text" label={t('feed:composer.text')} />
    </FormSheet>
  );
}

export function Comment({ comment }) {
  const { t } = useTranslation();
  const editor = useToggle();
  const deleteComment = useDeleteComment(comment.id);
  return (
    <Column role="article" gap="xs" style={styles.comment}>
      <AuthorLine item={comment}>
        <SafetyMenu
          key={comment.id}
          target={{ kind: 'comment', id: comment.id }}
          party={comment.author}
        />
      </AuthorLine>
      <Column style={styles.body}>
        <LinkedText text={comment.text} />
        {comment.canDelete && (
          <OwnerActions
            item={comment}
            deleteQuestion={t('feed:comments.delete')}
            onEdit={editor.open}
            onDelete={deleteComment}
          />
        )}
      </Column>
      {editor.isOpen && <EditCommentSheet comment={comment} onClose={editor.close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  comment: { paddingHorizontal: space.lg - size.border },
  body: { paddingStart: size.avatar.md + space.md },
});
