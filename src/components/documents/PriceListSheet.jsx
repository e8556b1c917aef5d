import { useState } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { createSearchPredicate } from '@/domain/text';

const MIN_SEARCHABLE_COUNT = 8;
const MAX_VISIBLE_COUNT = 50;

function searchItems(priceListItems, query) {
  const isMatch = createSearchPredicate(query);
  return priceListItems.filter(({ description }) => isMatch(description));
}

export function PriceListSheet({ priceListItems, locale, onSelect, onClose }) {
  const [query, setQuery] = useState('');
  const matches = searchItems(priceListItems, query);
  const hiddenCount = matches.length - MAX_VISIBLE_COUNT;
  return (
    <Sheet isVisible title="Price list" onClose={onClose}>
      {priceListItems.length >= MIN_SEARCHABLE_COUNT && (
        <TextField
          label="Search"
          placeholder="Item name"
          inputMode="search"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowGroup isCard={false}>
        {matches.slice(0, MAX_VISIBLE_COUNT).map((item) => (
          <ListRow
            key={item.id}
            title={item.description}
            trailing={<Text weight="semibold">{locale.formatAmount(item.unitPriceCents)}</Text>}
            onPress={() => onSelect(item)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && <Text color="muted">Nothing matches. Try another word, or add the item yourself.</Text>}
      {hiddenCount > 0 && <Text color="muted">Search to find {hiddenCount} more.</Text>}
    </Sheet>
  );
}
