import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Diff from 'lucide-react-native/icons/diff';
import { useState } from 'react';

import { DateInput } from '@/components/pickers/DateInput';
import { Checkbox } from '@/components/ui/Checkbox';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { getMaxLength, isCalendarDate, isFieldFilled, parseFieldInput } from '@/domain/fields';
import { formatDecimal } from '@/domain/numbers';
import { countCodePoints } from '@/domain/text';
import { useDecimalSeparator } from '@/hooks/useDecimalSeparator';

import { PickListControl } from './PickListControl';

const REQUIRED_MESSAGE = 'Needed before you complete this job.';
const MAX_SINGLE_LINE_LENGTH = 200;
const GROUPING_LIKE_PATTERN = /[.,]\d{3}(?!\d)/;

function TextControl({ definition, input, onChange, ...fieldProps }) {
  return (
    <TextField
      value={input}
      multiline={getMaxLength(definition) > MAX_SINGLE_LINE_LENGTH}
      counter={definition.maxLength && `${countCodePoints(input)} / ${definition.maxLength}`}
      // Autocorrection would rewrite serial numbers and part codes.
      autoCorrect={getMaxLength(definition) > MAX_SINGLE_LINE_LENGTH}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}

function NumberControl({ definition, input, onChange, ...fieldProps }) {
  const decimalSeparator = useDecimalSeparator();
  const { value } = parseFieldInput(definition, input, decimalSeparator);
  const parsedText = value && formatDecimal(value, decimalSeparator);
  const isAmbiguous = parsedText && parsedText !== input.trim() && GROUPING_LIKE_PATTERN.test(input);
  // The decimal keypad has no minus key.
  const toggleSign = () => onChange(input.startsWith('-') ? input.slice(1) : `-${input}`);

  return (
    <TextField
      value={input}
      inputMode="decimal"
      trailing={
        <IconButton
          icon={Diff}
          label={`Change the sign of ${definition.label}`}
          variant="plain"
          color="muted"
          onPress={toggleSign}
        />
      }
      onChangeText={onChange}
      {...fieldProps}
      hint={isAmbiguous ? `Saves as ${parsedText}` : fieldProps.hint}
    />
  );
}

// The stored value is a calendar date, so both conversions use the phone's time zone and never UTC.
function DateControl({ label, isRequired, error, hint, input, onChange }) {
  return (
    <DateInput
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      value={isCalendarDate(input) ? parseISO(input) : null}
      onChange={(date) => onChange(format(date, 'yyyy-MM-dd'))}
      onClear={() => onChange('')}
    />
  );
}

function CheckboxControl({ label, isRequired, error, hint, input, onChange }) {
  return (
    <Checkbox
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      isChecked={input === 'true'}
      onChange={(isChecked) => onChange(String(isChecked))}
    />
  );
}

const CONTROLS_BY_TYPE = {
  text: TextControl,
  number: NumberControl,
  date: DateControl,
  picklist: PickListControl,
  checkbox: CheckboxControl,
};

/**
 * The control for one field definition. `input` is a string for every type. An empty required field never blocks
 * saving, and is marked as an error only while `isCompleting`.
 */
export function FieldControl({ definition, input, isEdited, hasSubmitted, isCompleting, autoFocus, onChange }) {
  const decimalSeparator = useDecimalSeparator();
  const [hasBlurred, setHasBlurred] = useState(false);
  const Control = CONTROLS_BY_TYPE[definition.type];

  // A number is invalid midway through typing it ("-"), so its error waits for the field to be left.
  const isValidated = isEdited && (definition.type !== 'number' || hasBlurred || hasSubmitted);
  const inputError = isValidated ? parseFieldInput(definition, input, decimalSeparator).error : undefined;
  const requiredMessage = definition.required && !isFieldFilled(definition, input) ? REQUIRED_MESSAGE : undefined;

  return (
    <Control
      definition={definition}
      label={definition.label}
      isRequired={definition.required}
      input={input}
      error={inputError ?? (isCompleting ? requiredMessage : undefined)}
      hint={requiredMessage}
      autoFocus={autoFocus}
      onChange={onChange}
      onBlur={() => setHasBlurred(true)}
    />
  );
}
