import { formatFieldInput, parseFieldInput } from '@/domain/fields';
import { Checkbox, Select, TextInput } from '@console/components/ui';
import { useFormatters } from '@console/hooks/useFormatters';

/** One control for each custom field. `fields` comes from useFieldInputs. */
export function FieldInputs({ fields }) {
  return (
    <div className="grid gap-4 sm:grid-cols-2">
      {fields.definitions.map((definition) => (
        <FieldControl key={definition.key} definition={definition} {...fields.getControlProps(definition)} />
      ))}
    </div>
  );
}

function FieldControl({ definition, ...controlProps }) {
  const { decimalSeparator } = useFormatters();
  const { label, type } = definition;
  const { value, onValueChange } = controlProps;

  if (type === 'checkbox') {
    const changeChecked = (isChecked) => onValueChange(String(isChecked));
    return (
      <Checkbox label={label} className="sm:col-span-2" checked={value === 'true'} onValueChange={changeChecked} />
    );
  }
  if (type === 'picklist') {
    // A recorded value stays selectable after its option was removed.
    const optionValues = [...new Set(['', ...definition.options, value])];
    const options = optionValues.map((option) => ({ value: option, label: option || 'Not set' }));
    return <Select label={label} options={options} {...controlProps} />;
  }
  if (type === 'number') {
    const parsedValue = parseFieldInput(definition, value, decimalSeparator).value;
    const parsedText = formatFieldInput(definition, parsedValue, decimalSeparator);
    const hint = parsedText && parsedText !== value.trim() ? `Saved as ${parsedText}` : undefined;
    return <TextInput label={label} inputMode="decimal" hint={hint} {...controlProps} />;
  }
  return <TextInput label={label} {...(type === 'date' ? { type } : { rows: 1 })} {...controlProps} />;
}
