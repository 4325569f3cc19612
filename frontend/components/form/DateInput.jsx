import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { colors } from '../../constants/theme';
import { useToggle } from '../../hooks/useToggle';
import { useI18n } from '../../hooks/useI18n';
import { Button, Column, IconButton, Row, Sheet } from '../ui';
import { PickerButton } from './PickerButton';

/** Picks a `YYYY-MM-DD` date with Android's dialog or iOS's inline calendar. */
export function DateInput({ label, value, onChange, invalid }) {
  const { t, locale, formatDay } = useI18n();
  const calendar = useToggle();
  const displayedDate = moment(value ?? undefined).toDate();
  const selectDate = (date) => onChange(moment(date).locale('en').format('YYYY-MM-DD'));
  const pickerProps = { value: displayedDate, onValueChange: (_event, date) => selectDate(date) };
  const open =
    Platform.OS === 'android' ? () => DateTimePickerAndroid.open(pickerProps) : calendar.open;

  function confirmDate() {
    selectDate(displayedDate);
    calendar.close();
  }

  return (
    <Row gap="xs">
      <Column fill>
        <PickerButton
          label={label}
          valueLabel={value ? formatDay(value) : undefined}
          icon="calendar-outline"
          invalid={invalid}
          onPress={open}
        />
      </Column>
      {value && (
        <IconButton
          icon="close"
          tone="soft"
          label={t('common:clear')}
          onPress={() => onChange(null)}
        />
      )}
      {calendar.isOpen && (
        <Sheet
          title={label}
          onClose={calendar.close}
          footer={<Button label={t('common:done')} onPress={confirmDate} />}
        >
          <DateTimePicker
            display="inline"
            locale={locale}
            themeVariant="dark"
            accentColor={colors.brand}
            {...pickerProps}
          />
        </Sheet>
      )}
    </Row>
  );
}
