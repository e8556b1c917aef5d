import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { View } from 'react-native';

const INPUT_BY_MODE = {
  date: { type: 'date', pattern: 'yyyy-MM-dd', label: 'Date' },
  time: { type: 'time', pattern: 'HH:mm', label: 'Time' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm", label: 'Date and time' },
};

const INPUT_STYLE = {
  height: 48,
  margin: '8px 0',
  padding: '0 16px',
  border: '1px solid GrayText',
  borderRadius: 14,
  font: '16px system-ui, sans-serif',
  colorScheme: 'light dark',
  color: 'FieldText',
};

export function BrowserDateTimePicker({ mode, value, onChange, children }) {
  const { type, pattern, label } = INPUT_BY_MODE[mode];

  function reportDate(event) {
    const date = parse(event.target.value, pattern, value);
    if (isValid(date)) onChange(date);
  }

  return (
    <View>
      <input
        type={type}
        aria-label={label}
        defaultValue={format(value, pattern)}
        style={INPUT_STYLE}
        onChange={reportDate}
      />
      {children}
    </View>
  );
}
