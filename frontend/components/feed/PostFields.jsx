import { check } from '@levelpitch/domain/inputs/check.js';
import { postDraftInput } from '@levelpitch/domain/inputs/post.js';
import { useTranslation } from 'react-i18next';
import { getPostLink } from '../../services/postLink';
import { TextField, useValue } from '../form';
import { LinkPreview } from '../media/LinkPreview';

/** The fields that creating and editing a post share. `children` show its file. */
export function PostFields({ readOnly, tall, children }) {
  const { t } = useTranslation();
  const { data: validDraft } = check(postDraftInput, useValue());
  const linkUrl = validDraft && getPostLink(validDraft);
  return (
    <>
      <TextField
        readOnly={readOnly}
        multiline
        tall={tall}
        name="text"
        label={t('feed:composer.text')}
        placeholder={t('feed:composer.placeholder')}
      />
      {children}
      <TextField
        readOnly={readOnly}
        kind="link"
        name="linkUrl"
        label={t('feed:composer.link')}
        hint={t('feed:composer.linkHint')}
      />
      {linkUrl && <LinkPreview url={linkUrl} />}
    </>
  );
}
