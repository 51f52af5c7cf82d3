import type { DatePickerProps } from '../services';

import moment from 'moment';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '../ui/theme';

const DAY = 'YYYY-MM-DD';

/**
 * The system's date picker. It shows a Date in the device's zone, so a day goes in and comes out as that zone's
 * calendar day, and never passes through UTC. Noon is a time that no clock change skips.
 */
export function PhoneDatePicker({ date, min, max, onPick, onCancel }: DatePickerProps) {
  const { isDark, colors } = useTheme();
  return (
    <DateTimePickerModal
      isVisible
      mode="date"
      date={moment(date, DAY).hour(12).toDate()}
      minimumDate={moment(min, DAY).toDate()}
      maximumDate={moment(max, DAY).endOf('day').toDate()}
      onConfirm={(picked) => onPick(moment(picked).format(DAY))}
      onCancel={onCancel}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      buttonTextColorIOS={colors.accent}
    />
  );
}
