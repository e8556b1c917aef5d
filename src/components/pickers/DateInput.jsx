import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { useAdapters } from '@/contexts/ServicesContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useThemeColors } from '@/hooks/useThemeColors';

const MODES = {
  date: { icon: Calendar, placeholder: 'Choose a date…', formatterName: 'formatDate' },
  time: { icon: Clock, placeholder: 'Choose a time…', formatterName: 'formatTime' },
  datetime: { icon: CalendarClock, placeholder: 'Choose a date and time…', formatterName: 'formatDayAndTime' },
};

/**
 * A field that opens the platform's picker. `value` is a Date or null, and `onChange` receives a Date.
 * With `onClear` the value can be removed. The remaining props go to SelectField.
 */
export function DateInput({ label, mode = 'date', value, onChange, onClear, ...fieldProps }) {
  const { DateTimePicker, locale } = useAdapters();
  const formatters = useFormatters();
  const colors = useThemeColors();
  // The date that an empty field's picker starts at; null while the picker is closed.
  const [openedAt, setOpenedAt] = useState(null);
  const { icon, placeholder, formatterName } = MODES[mode];
  const closePicker = () => setOpenedAt(null);

  // An inline picker reports no change for the date that it starts at.
  function confirmDate() {
    if (!value) onChange(openedAt);
    closePicker();
  }

  function clearDate() {
    closePicker();
    onClear();
  }

  return (
    <View>
      <SelectField
        label={label}
        value={value && formatters[formatterName](value)}
        placeholder={placeholder}
        icon={icon}
        accessory={value && onClear && <ClearLink label={label} onPress={clearDate} />}
        onPress={() => setOpenedAt(openedAt ? null : new Date())}
        {...fieldProps}
      />
      {openedAt && (
        <DateTimePicker
          mode={mode}
          value={value ?? openedAt}
          is24Hour={locale.getLocale().uses24HourClock}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={closePicker}
        >
          <Button label="Done" variant="secondary" size="small" onPress={confirmDate} />
        </DateTimePicker>
      )}
    </View>
  );
}

// The negative margin keeps the label's line height while the touch target is 48 dp.
function ClearLink({ label, onPress }) {
  return (
    <Button
      label="Clear"
      aria-label={`Clear ${label}`}
      variant="plain"
      size="small"
      className="-my-[13px] -mr-4"
      onPress={onPress}
    />
  );
}
