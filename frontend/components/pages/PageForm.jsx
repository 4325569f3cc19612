import { pageInput } from '@levelpitch/domain/inputs/page.js';
import { createPatch } from '@levelpitch/domain/inputs/patch.js';
import { changesVerifiedDetails } from '@levelpitch/domain/pages.js';
import { useTranslation } from 'react-i18next';
import { useUpdatePage } from '../../hooks/pages';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { FormBody, PhotoField, TextField } from '../form';
import { navigateBack } from '../layout';
import { PageBasics } from './PageBasics';

export function PageForm({ page }) {
  const { t } = useTranslation();
  const update = useUpdatePage(page.id);
  const hasVerification = ['pending', 'verified'].includes(page.verificationStatus);
  const badgeLossDialog = {
    title: t('pages:losesBadge.title'),
    message: t('pages:losesBadge.message'),
    confirmLabel: t('pages:losesBadge.action'),
    destructive: true,
  };

  const form = useForm({
    schema: pageInput,
    values: page,
    getConfirmDialog: (edited) =>
      hasVerification && changesVerifiedDetails(page, edited) && badgeLossDialog,
    onSubmit: (edited) => update(createPatch(page, edited)),
    successMessage: t('pages:saved'),
    onSuccess: () => navigateBack('/me'),
  });
  useLeaveGuard(form);

  return (
    <FormBody form={form} submitLabel={t('common:save')}>
      <PhotoField party={page} label={t('pages:field.crest')} />
      <PageBasics />
      <TextField name="city" kind="name" label={t('pages:field.city')} />
      <TextField name="website" kind="link" label={t('pages:field.website')} />
      <TextField multiline name="about" label={t('pages:field.about')} />
    </FormBody>
  );
}
