import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

/** Resolves to the selected date, or to null if the dialog is dismissed. */
function openAndroidDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

// Android has no 'datetime' mode, so the date dialog is followed by the time dialog.
async function selectOnAndroid({ mode, value, is24Hour }) {
  if (mode !== 'datetime') return openAndroidDialog({ mode, value, is24Hour });
  const date = await openAndroidDialog({ mode: 'date', value });
  return date && openAndroidDialog({ mode: 'time', value: date, is24Hour });
}

function DialogPicker({ mode, value, is24Hour, onChange, onClose }) {
  const selectDate = useEffectEvent(async () => {
    const date = await selectOnAndroid({ mode, value, is24Hour });
    if (date) onChange(date);
    onClose();
  });

  useEffect(() => {
    selectDate();
  }, []);

  return null;
}

function InlinePicker({ mode, value, accentColor, onChange, children }) {
  return (
    <View>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'time' ? 'spinner' : 'inline'}
        value={value}
        accentColor={accentColor}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => onChange(date)}
      />
      {children}
    </View>
  );
}

/**
 * Open while mounted. Android shows dialogs and calls `onClose` after them. iOS draws in the layout, calls `onChange`
 * on each change, and renders `children` (the button that closes it) below.
 *
 * @param {{mode: 'date' | 'time' | 'datetime', value: Date, is24Hour?: boolean, accentColor?: string,
 *   onChange: (date: Date) => void, onClose: () => void, children?: import('react').ReactNode}} props
 */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
