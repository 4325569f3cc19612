import { commentInput } from '@levelpitch/domain/inputs/post.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useDeleteComment, useUpdateComment } from '../../hooks/posts';
import { useForm } from '../../hooks/useForm';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { useToggle } from '../../hooks/useToggle';
import { getPartyHref } from '../../services/navigation';
import { FormSheet, TextField } from '../form';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { Avatar, Column, Hint, LinkedText, PartyName, Row, Touchable } from '../ui';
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
  const { t, formatTimeAgo } = useI18n();
  const { id, author, text, createdAt, editedAt, canDelete } = comment;
  const editor = useToggle();
  const deleteComment = useDeleteComment(id);
  return (
    <Row top role="article">
      <Avatar party={author} size="sm" />
      <Column fill>
        <Column style={styles.bubble}>
          <Row gap={null}>
            <Touchable href={getPartyHref(author)} style={styles.authorLink}>
              <PartyName party={author} variant="action" numberOfLines={2} />
            </Touchable>
            <SafetyMenu key={id} target={{ kind: 'comment', id }} party={author} />
          </Row>
          <Column style={styles.text}>
            <LinkedText text={text} />
          </Column>
        </Column>
        <Row spread wrap style={styles.footer}>
          <Hint style={styles.time}>
            {joinDetails(formatTimeAgo(createdAt), editedAt && t('feed:edited'))}
          </Hint>
          {canDelete && (
            <OwnerActions
              item={comment}
              deleteQuestion={t('feed:comments.delete')}
              onEdit={editor.open}
              onDelete={deleteComment}
              style={styles.actions}
            />
          )}
        </Row>
      </Column>
      {editor.isOpen && <EditCommentSheet comment={comment} onClose={editor.close} />}
    </Row>
  );
}

// The negative margins keep the minimum touch height from adding space around one line of text.
const styles = StyleSheet.create({
  bubble: {
    paddingStart: space.md,
    paddingBottom: space.md,
    borderRadius: radius.card,
    borderTopStartRadius: radius.tag,
    backgroundColor: colors.panel,
  },
  authorLink: { flex: 1 },
  text: { marginTop: -space.sm, paddingEnd: space.md },
  footer: { paddingHorizontal: space.md },
  time: { paddingVertical: space.xs },
  actions: { marginVertical: -space.sm },
});
