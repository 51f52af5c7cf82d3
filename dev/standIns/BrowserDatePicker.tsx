import type { DatePickerProps } from '../../src/services';

import { useState } from 'react';

import { Button } from '../../src/ui/Button';
import { Sheet } from '../../src/ui/Sheet';
import { useTheme } from '../../src/ui/theme';

/** Stands in for the phone's date picker with the browser's own. */
export function BrowserDatePicker({ title, date, min, max, onPick, onCancel }: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(date);
  const isDate = /^\d{4}-\d\d-\d\d$/.test(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button kind="primary" label="Confirm" disabled={!isDate} onPress={() => onPick(value)} />}
    >
      <input
        className="date-input"
        type="date"
        aria-label={title}
        value={value}
        min={min}
        max={max}
        onChange={(event) => setValue(event.target.value)}
        style={{ color: colors.strong, background: colors.field, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </Sheet>
  );
}
