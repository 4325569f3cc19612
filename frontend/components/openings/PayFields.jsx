import { PAY_PERIODS } from '@levelpitch/domain/vocabulary/contracts.js';
import { useTranslation } from 'react-i18next';
import { Field, FieldPair, NumberField, SelectField, useSetValues, useValue } from '../form';
import { SegmentedControl } from '../ui';
import { CurrencyField } from '../vocabulary/fields';

const PAY_BY_KIND = {
  notStated: null,
  paid: { unpaid: false, min: null, max: null, currency: null, period: 'month' },
  unpaid: { unpaid: true },
};

export function PayFields() {
  const { t } = useTranslation();
  const pay = useValue('pay');
  const setValues = useSetValues();
  const kinds = Object.keys(PAY_BY_KIND);
  const kind = kinds.find((name) => PAY_BY_KIND[name]?.unpaid === pay?.unpaid);
  const label = t('openings:pay.title');
  const selectKind = (newKind) => newKind !== kind && setValues({ pay: PAY_BY_KIND[newKind] });

  return (
    <>
      <Field label={label}>
        <SegmentedControl
          label={label}
          options={kinds.map((value) => ({ value, label: t(`openings:pay.kind.${value}`) }))}
          value={kind}
          onChange={selectKind}
        />
      </Field>
      {kind === 'paid' && (
        <>
          <FieldPair>
            <NumberField name="pay.min" label={t('openings:pay.min')} />
            <NumberField name="pay.max" label={t('openings:pay.max')} />
          </FieldPair>
          <FieldPair>
            <CurrencyField name="pay.currency" />
            <SelectField
              name="pay.period"
              label={t('openings:pay.per')}
              options={PAY_PERIODS.map((value) => ({
                value,
                label: t(`openings:pay.period.${value}`),
              }))}
            />
          </FieldPair>
        </>
      )}
    </>
  );
}
