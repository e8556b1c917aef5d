import { LIMITS } from '@/domain/limits';
import { getLengthError, isBlank } from '@/domain/text';
import { getRequiredTextError } from '@console/utils/inputErrors';

const MAX_OPTION_COUNT = 1000;
// Leaves room for a numeric suffix within the API's 64 characters.
const MAX_BASE_KEY_LENGTH = 56;

export const FIELD_TYPE_LABELS = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  picklist: 'Pick list',
  checkbox: 'Checkbox',
};

/** Derives a key such as `meter_reading` from `label`, with a suffix if `usedKeys` has it. */
export function createFieldKey(label, usedKeys) {
  const unaccentedLabel = label.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  const words = unaccentedLabel.replace(/^[^a-z]+/, '').match(/[a-z\d]+/g) ?? ['field'];
  const baseKey = words.join('_').slice(0, MAX_BASE_KEY_LENGTH);
  let key = baseKey;
  for (let suffix = 2; usedKeys.includes(key); suffix++) key = `${baseKey}_${suffix}`;
  return key;
}

/** Returns the inputs' values for `definition`, or for a new field if it is undefined. */
export const createFieldValues = (definition) => ({
  label: definition?.label ?? '',
  type: definition?.type ?? 'text',
  options: definition?.options.join('\n') ?? '',
  maxLength: String(definition?.maxLength ?? ''),
  required: definition?.required ?? false,
});

function parseOptions(text) {
  const lines = text.split('\n').map((line) => line.trim());
  const value = [...new Set(lines.filter(Boolean))];
  if (value.length === 0) return { error: 'Enter at least one choice.' };
  if (value.length > MAX_OPTION_COUNT) return { error: `Use at most ${MAX_OPTION_COUNT.toLocaleString()} choices.` };
  return { value, error: value.map((option) => getLengthError(option, LIMITS.shortTextLength)).find(Boolean) };
}

function parseMaxLength(text) {
  if (isBlank(text)) return { value: null };
  const value = Number(text);
  const isValid = /^\d+$/.test(text.trim()) && value >= 1 && value <= LIMITS.longTextLength;
  return isValid ? { value } : { error: `Enter a whole number from 1 to ${LIMITS.longTextLength}.` };
}

/** `body` has the properties that creating and changing a definition share. */
export function parseFieldValues({ label, type, required, ...texts }) {
  const options = type === 'picklist' ? parseOptions(texts.options) : {};
  const maxLength = type === 'text' ? parseMaxLength(texts.maxLength) : {};
  return {
    body: { label: label.trim(), required, options: options.value, maxLength: maxLength.value },
    errors: {
      label: getRequiredTextError(label, 'Enter what workers will see.'),
      options: options.error,
      maxLength: maxLength.error,
    },
  };
}
