import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { createLineForm, createLineItem, upsertLineItem } from '@/domain/documents/lineItems';
import { LIMITS } from '@/domain/limits';
import { createId } from '@/services/createId';
import { formatCount } from '@/utils/wording';

import { LineItemRow } from './LineItemRow';
import { LineItemSheet } from './LineItemSheet';
import { PriceListSheet } from './PriceListSheet';

/** Returns a function of constant identity that calls the latest `callback`. */
function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}

/** The editor's list of lines, with the sheets that add and change them. */
export function LineItemsEditor({ draft, job, organization, priceListItems, locale }) {
  const { kind, lineItems, lineForm } = draft.values;
  const [isPriceListVisible, setIsPriceListVisible] = useState(false);
  const isEmpty = lineItems.length === 0;
  const isFull = lineItems.length >= LIMITS.lineItemCount;

  const openLineForm = useStableCallback((lineItem) => draft.setValue('lineForm', createLineForm(lineItem, locale)));

  function saveLineItem(lineItem) {
    draft.setValues({ lineItems: upsertLineItem(lineItems, lineItem), lineForm: null });
  }

  function removeLineItem() {
    draft.setValues({ lineItems: lineItems.filter(({ id }) => id !== lineForm.id), lineForm: null });
  }

  function addPriceListItem(priceListItem) {
    setIsPriceListVisible(false);
    saveLineItem(createLineItem(createId(), organization, priceListItem));
  }

  return (
    <View>
      <SectionLabel detail={isEmpty ? null : formatCount(lineItems.length, 'item')}>Items</SectionLabel>
      <View className="rounded-card bg-surface px-4">
        {lineItems.map((lineItem) => (
          <LineItemRow key={lineItem.id} lineItem={lineItem} locale={locale} onPress={openLineForm} />
        ))}
        {isFull ? (
          <ListRow title={`This ${kind} is full`} subtitle={`The most is ${LIMITS.lineItemCount} items.`} />
        ) : (
          <RowGroup isCard={false}>
            <ListRow
              icon={CirclePlus}
              title="Add item"
              subtitle={isEmpty ? `Add at least one to issue this ${kind}` : null}
              trailing={null}
              onPress={() => openLineForm(createLineItem(createId(), organization))}
            />
            {priceListItems.length > 0 && (
              <ListRow icon={BookOpen} title="Add from price list" onPress={() => setIsPriceListVisible(true)} />
            )}
          </RowGroup>
        )}
      </View>
      {lineForm && (
        <LineItemSheet
          form={lineForm}
          kind={kind}
          lineItems={lineItems}
          reports={job.reports}
          locale={locale}
          onChange={(changes) =>
            draft.setValues((values) => ({ lineForm: { ...values.lineForm, ...changes, isChanged: true } }))
          }
          onSave={saveLineItem}
          onRemove={removeLineItem}
          onClose={() => draft.setValue('lineForm', null)}
        />
      )}
      {isPriceListVisible && (
        <PriceListSheet
          priceListItems={priceListItems}
          locale={locale}
          onSelect={addPriceListItem}
          onClose={() => setIsPriceListVisible(false)}
        />
      )}
    </View>
  );
}
