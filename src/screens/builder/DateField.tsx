import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { useState } from 'react';
import { View } from 'react-native';

import { formatDate, formatIsoDate } from '../../format/dates';
import { LISTED_AT } from '../../prices/source';
import { useApp } from '../../state/context';
import { ChoiceField } from '../../ui/ChoiceField';
import { FieldProblem } from '../../ui/Field';
import { layout } from '../../ui/Frame';

interface DateFieldProps {
  label: string;
  date: string | null;
  problem: string | undefined;
  onPick(date: string): void;
}

export function DateField({ label, date, problem, onPick }: DateFieldProps) {
  const { DatePicker, now } = useApp().services;
  const [isOpen, setOpen] = useState(false);
  const today = formatIsoDate(Math.max(now(), LISTED_AT));
  return (
    <View style={layout.fill}>
      <ChoiceField
        label={label}
        value={date ? formatDate(Date.parse(date)) : 'Choose'}
        icon={faCalendar}
        invalid={problem !== undefined}
        onPress={() => setOpen(true)}
      />
      <FieldProblem message={problem} />
      {isOpen && (
        <DatePicker
          title={`${label} date`}
          date={date ?? today}
          min={formatIsoDate(LISTED_AT)}
          max={today}
          onPick={(picked) => {
            setOpen(false);
            onPick(picked);
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </View>
  );
}
