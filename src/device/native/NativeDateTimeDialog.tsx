import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/sheets/Sheet';
import { useLanguage } from '../../i18n/useLanguage';
import { useTheme } from '../../themes/ThemeProvider';
import type { DateTimeDialogProps } from '../Device';

type Mode = DateTimeDialogProps['mode'];

interface PickerOptions {
  mode: Mode;
  value: Date;
  timeZoneName?: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

/**
 * A time is picked in UTC, where no hour is skipped. A date is picked in the device's zone,
 * because Android's calendar applies its limits in that zone whatever `timeZoneName` says.
 */
function getPickerOptions(props: DateTimeDialogProps): PickerOptions {
  const { mode, value, minimumDate, maximumDate } = props;
  if (mode === 'time') {
    return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'UTC' };
  }
  return {
    mode,
    value: moment(value).hour(12).toDate(),
    minimumDate: minimumDate ? moment(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? moment(maximumDate).endOf('day').toDate() : undefined,
  };
}

function formatPickedValue(mode: Mode, date: Date): string {
  return mode === 'time'
    ? moment.utc(date).locale('en').format('HH:mm')
    : moment(date).locale('en').format('YYYY-MM-DD');
}

/** Uses the imperative API, because the component resets the open dialog on every render. */
function AndroidDialog(props: DateTimeDialogProps): null {
  const [options] = useState(() => getPickerOptions(props));
  const confirmValue = useEffectEvent(props.onConfirm);
  const cancelDialog = useEffectEvent(props.onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: true,
      onValueChange: (_event, date) => confirmValue(formatPickedValue(options.mode, date)),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options]);

  return null;
}

/** iOS provides only an inline control, which reports every movement and has no buttons. */
function IosDialog(props: DateTimeDialogProps): ReactElement {
  const { mode, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const theme = useTheme();
  const language = useLanguage();
  const options = getPickerOptions(props);
  const [date, setDate] = useState(options.value);

  return (
    <Sheet
      title={t('field.choose')}
      onClose={onCancel}
      footer={
        <Button
          label={t('actions.done')}
          onPress={() => onConfirm(formatPickedValue(mode, date))}
        />
      }
    >
      <DateTimePicker
        {...options}
        value={date}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // The region selects the 24-hour clock that the app shows everywhere else.
        locale={mode === 'date' ? language : 'en-GB'}
        themeVariant={theme.name}
        accentColor={theme.colors.primaryText}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function NativeDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosDialog {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
