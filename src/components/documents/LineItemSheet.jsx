import { useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { parseLineForm } from '@/domain/documents/lineItems';
import { formatMoneyInput } from '@/domain/money';

import { LinePreview } from './LinePreview';
import { TimeOnSiteChip } from './TimeOnSiteChip';

const NUMBER_INPUT_PROPS = { inputMode: 'decimal', selectTextOnFocus: true, autoCorrect: false };

/** Edits the line `form`, which is new unless `lineItems` has its id. Errors appear after the first attempt to save. */
export function LineItemSheet({ form, kind, lineItems, reports, locale, onChange, onSave, onRemove, onClose }) {
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const descriptionRef = useRef(null);
  const quantityRef = useRef(null);
  const unitPriceRef = useRef(null);
  const taxRateRef = useRef(null);
  const { lineItem, errors, isValid } = parseLineForm(form, locale);
  const isNew = !lineItems.some(({ id }) => id === form.id);

  function saveLine() {
    if (isValid) return onSave(lineItem);
    setAreErrorsVisible(true);
    const inputRefs = {
      description: descriptionRef,
      quantity: quantityRef,
      unitPriceCents: unitPriceRef,
      taxRatePct: taxRateRef,
    };
    inputRefs[Object.keys(errors)[0]].current.focus();
  }

  const getInputProps = (name) => ({
    value: form[name],
    error: areErrorsVisible ? errors[name] : undefined,
    onChangeText: (text) => onChange({ [name]: text }),
  });

  const footer = (
    <>
      <LinePreview kind={kind} lineItem={lineItem} lineItems={lineItems} locale={locale} />
      <View className="flex-row gap-2.5">
        {!isNew && <Button label="Remove" variant="secondary" onPress={onRemove} className="flex-1" />}
        <Button label={isNew ? `Add to ${kind}` : 'Update'} onPress={saveLine} className="flex-1" />
      </View>
    </>
  );

  return (
    <Sheet
      isVisible
      title={isNew ? 'New item' : 'Edit item'}
      footer={footer}
      onClose={form.isChanged ? () => setIsDiscardVisible(true) : onClose}
    >
      <TextField
        ref={descriptionRef}
        label="Description"
        placeholder="Labor, a part or a fee"
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => quantityRef.current.focus()}
        {...getInputProps('description')}
      />
      <View className="gap-1">
        <View className="flex-row gap-3">
          <TextField
            ref={quantityRef}
            label="Quantity"
            className="w-2/5"
            {...NUMBER_INPUT_PROPS}
            {...getInputProps('quantity')}
          />
          <TextField
            ref={unitPriceRef}
            label="Unit price"
            className="flex-1"
            placeholder={formatMoneyInput(0, locale.currency, locale.decimalSeparator)}
            trailing={<Text variant="supporting">{locale.currency}</Text>}
            {...NUMBER_INPUT_PROPS}
            {...getInputProps('unitPriceCents')}
          />
        </View>
        <TimeOnSiteChip reports={reports} locale={locale} onSelect={(quantity) => onChange({ quantity })} />
      </View>
      <TextField
        ref={taxRateRef}
        label="Tax rate"
        trailing={<Text variant="supporting">%</Text>}
        {...NUMBER_INPUT_PROPS}
        {...getInputProps('taxRatePct')}
      />
      <ConfirmSheet
        isVisible={isDiscardVisible}
        title={isNew ? 'Discard this item?' : 'Discard your changes to this item?'}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onClose}
        onClose={() => setIsDiscardVisible(false)}
      />
    </Sheet>
  );
}
