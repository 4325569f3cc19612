import { useTranslation } from 'react-i18next';
import { useDeleteDraft, useUpdateOpening } from '../../hooks/openings';
import { useAction } from '../../hooks/useAction';
import { buildSearchHref } from '../../services/searchParams';
import { navigateBack, confirmAndNavigate } from '../layout';
import { Button, LinkRow, RowGroup } from '../ui';

const DESTRUCTIVE = { iconTone: 'danger', tone: 'danger', endIcon: null };

/** The actions available to members of the opening's page. */
export function ManageOpening({ opening: { id, status, applicantCount } }) {
  const { t } = useTranslation();
  const update = useUpdateOpening(id);
  const deleteDraft = useDeleteDraft(id);
  const editorHref = `/openings/${id}/edit`;
  const createDialog = (name) => ({
    title: t(`openings:${name}.question`),
    message: t(`openings:${name}.message`),
    confirmLabel: t(`openings:${name}.action`),
    destructive: true,
  });

  const publish = useAction(() => update({ status: 'open' }), {
    successMessage: t('openings:published'),
    onError: ({ code }) =>
      code === 'invalid_input' &&
      confirmAndNavigate(
        {
          title: t('openings:unready.title'),
          message: t('openings:unready.message'),
          confirmLabel: t('common:edit'),
        },
        editorHref,
      ),
  });
  const close = useAction(() => update({ status: 'closed' }), {
    confirmDialog: createDialog('close'),
  });
  const remove = useAction(() => deleteDraft().then(() => navigateBack('/me')), {
    confirmDialog: createDialog('deleteDraft'),
  });

  return (
    <>
      {status === 'open' ? (
        <Button
          icon="search"
          label={t('openings:findCandidates')}
          href={buildSearchHref('people', { openingId: id })}
        />
      ) : (
        <Button
          label={t(status === 'draft' ? 'openings:publish' : 'openings:reopen')}
          onPress={publish.run}
          busy={publish.isBusy}
        />
      )}
      <RowGroup>
        {status !== 'draft' && (
          <LinkRow
            icon="people-outline"
            title={t('openings:applicants', { count: applicantCount })}
            href={`/openings/${id}/applicants`}
          />
        )}
        <LinkRow icon="create-outline" title={t('openings:edit')} href={editorHref} />
        <LinkRow
          icon="copy-outline"
          title={t('openings:duplicate')}
          href={`/openings/${id}/duplicate`}
        />
        {status === 'open' && (
          <LinkRow
            icon="close-circle-outline"
            title={t('openings:close.action')}
            onPress={close.run}
            {...DESTRUCTIVE}
          />
        )}
        {status === 'draft' && (
          <LinkRow
            icon="trash-outline"
            title={t('openings:deleteDraft.action')}
            onPress={remove.run}
            {...DESTRUCTIVE}
          />
        )}
      </RowGroup>
    </>
  );
}
