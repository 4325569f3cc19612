import { getOpeningInput } from '@levelpitch/domain/inputs/opening.js';
import { createPatch, patched } from '@levelpitch/domain/inputs/patch.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, size, width } from '../../constants/theme';
import { useForm } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useConfirmDiscard, useLeaveGuard } from '../../hooks/useLeaveGuard';
import { clearOpeningDraft, loadOpeningDraft, saveOpeningDraft } from '../../store/openingDrafts';
import { showToast } from '../../store/overlays';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { Form, FormBody, SubmitButton, useValue } from '../form';
import { Body } from '../layout';
import { Button, Column, Notice, Row, SectionLabel, TextButton } from '../ui';
import { AdvertPreview, PreviewButton } from './AdvertPreview';
import { MatchCount } from './MatchCount';
import { OpeningFields } from './OpeningFields';

/** Stores the form's differences from `opening` on the device. */
function DraftAutosave({ draftKey, opening }) {
  const values = useValue();
  useEffect(() => {
    saveOpeningDraft(draftKey, createPatch(opening, { ...values, status: opening.status }));
  }, [draftKey, opening, values]);
  return null;
}

function StatusSubmitButton({ form, status, ...buttonProps }) {
  const isPending = useValue('status') === status;

  async function submitWithStatus() {
    form.setValue('status', status);
    await form.submit();
    // After a failed attempt to publish, pressing Enter in a field must not publish.
    form.setValue('status', 'draft');
  }
  return (
    <Button
      grow
      onPress={submitWithStatus}
      busy={form.isSubmitting && isPending}
      {...buttonProps}
    />
  );
}

/** With a `draftKey`, unsaved changes are stored. Without one, leaving them requires confirmation. */
function EditorForm({ page, opening, draftKey, restoredPatch = {}, notice, onSubmit, onSuccess }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const form = useForm({
    schema: getOpeningInput(new Date()),
    values: patched(opening, restoredPatch),
    onSubmit,
    onSuccess(result) {
      const { status } = result;
      if (status) showToast(t(status === opening.status ? 'openings:saved' : 'openings:published'));
      return onSuccess(result);
    },
  });
  useLeaveGuard({ ...form, isDirty: form.isDirty && !draftKey });
  const isAutosaving = Boolean(draftKey) && !form.isSubmitting && !form.isSuccess;

  const buttons = (
    <>
      <Row>
        <Column fill>
          <MatchCount />
        </Column>
        {!isWide && <PreviewButton page={page} />}
      </Row>
      {opening.status === 'draft' ? (
        <Row wrap>
          <StatusSubmitButton outlined form={form} status="draft" label={t('openings:saveDraft')} />
          <StatusSubmitButton form={form} status="open" label={t('openings:publish')} />
        </Row>
      ) : (
        <SubmitButton label={t('common:save')} />
      )}
    </>
  );
  return (
    <Form form={form}>
      {isAutosaving && <DraftAutosave draftKey={draftKey} opening={opening} />}
      <Column fill style={styles.panes}>
        <Column fill style={styles.pane}>
          <FormBody form={form} buttons={buttons}>
            <ConfirmEmailNotice />
            {notice}
            <OpeningFields />
          </FormBody>
        </Column>
        {isWide && (
          <Column fill style={[styles.pane, styles.preview]}>
            <Body>
              <SectionLabel title={t('openings:preview')} />
              <AdvertPreview page={page} />
            </Body>
          </Column>
        )}
      </Column>
    </Form>
  );
}

function DraftEditor({ draftKey, onSuccess, ...props }) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const [restoredPatch, setRestoredPatch] = useState(null);
  useEffect(() => {
    loadOpeningDraft(draftKey).then(setRestoredPatch);
  }, [draftKey]);
  if (!restoredPatch) return null;

  async function discardChanges() {
    if (await confirmDiscard()) setRestoredPatch({});
  }
  function handleSuccess(result) {
    clearOpeningDraft(draftKey);
    onSuccess(result);
  }
  const isRestored = Object.keys(restoredPatch).length > 0;
  const notice = isRestored && (
    <Notice icon="time-outline" message={t('openings:restored')}>
      <TextButton label={t('common:discard.action')} onPress={discardChanges} />
    </Notice>
  );
  return (
    <EditorForm
      key={isRestored}
      draftKey={draftKey}
      restoredPatch={restoredPatch}
      notice={notice}
      onSuccess={handleSuccess}
      {...props}
    />
  );
}

/** Creates or edits `opening`. Unsaved changes to an unpublished one are kept under `draftKey`. */
export function OpeningEditor({ draftKey, ...props }) {
  // Fixed at mount, so that publishing does not remount the form while it submits.
  const [isDraft] = useState(props.opening.status === 'draft');
  return isDraft ? <DraftEditor draftKey={draftKey} {...props} /> : <EditorForm {...props} />;
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  pane: { maxWidth: width.column },
  preview: { borderStartWidth: size.border, borderColor: colors.line },
});
