import { check } from '@levelpitch/domain/inputs/check.js';
import { payInput } from '@levelpitch/domain/inputs/opening.js';
import { useTranslation } from 'react-i18next';
import { useToggle } from '../../hooks/useToggle';
import { useValue } from '../form';
import { PartyLine, Sheet, TextButton } from '../ui';
import { Advert } from './Advert';

/** The advert for the opening form's current values. Incomplete pay is left out. */
export function AdvertPreview({ page }) {
  const { t } = useTranslation();
  const values = useValue();
  const opening = {
    ...values,
    page,
    title: values.title || t('openings:field.title'),
    pay: check(payInput, values.pay).data,
  };
  return (
    <>
      <PartyLine party={page} />
      <Advert opening={opening} />
    </>
  );
}

export function PreviewButton({ page }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <TextButton icon="eye-outline" label={t('openings:preview')} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet tall title={t('openings:preview')} onClose={sheet.close}>
          <AdvertPreview page={page} />
        </Sheet>
      )}
    </>
  );
}
