import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { filterOptions } from '@/domain/fields';

const MAX_UNSEARCHABLE_OPTION_COUNT = 8;
// A list can have 1,000 options; the search reaches those that are not rendered.
const MAX_RENDERED_OPTION_COUNT = 60;

function OptionList({ options, selectedOption, onSelect }) {
  const [query, setQuery] = useState('');
  const matches = filterOptions(options, query);
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;

  return (
    <View className={`gap-2 ${isSearchable ? 'min-h-72' : ''}`}>
      {isSearchable && (
        <TextField
          label="Search"
          value={query}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          trailing={<Icon icon={Search} color="muted" size={20} />}
          onChangeText={setQuery}
        />
      )}
      <RowGroup isCard={false}>
        {matches.slice(0, MAX_RENDERED_OPTION_COUNT).map((option) => (
          <ListRow
            key={option}
            role="radio"
            aria-checked={option === selectedOption}
            title={option}
            trailing={option === selectedOption ? <Icon icon={Check} /> : null}
            onPress={() => onSelect(option)}
          />
        ))}
      </RowGroup>
      {matches.length === 0 && <Text color="muted">Nothing matches. Try fewer letters.</Text>}
      {matches.length > MAX_RENDERED_OPTION_COUNT && (
        <Text variant="supporting">
          Showing {MAX_RENDERED_OPTION_COUNT} of {matches.length}. Search to find the rest.
        </Text>
      )}
    </View>
  );
}

export function PickListControl({ definition, label, isRequired, error, hint, input, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  // The selected option stays listed after the office removes it.
  const options =
    input === '' || definition.options.includes(input) ? definition.options : [input, ...definition.options];

  function selectOption(option) {
    setIsOpen(false);
    onChange(option);
  }

  const footer = (
    <View className="flex-row gap-2.5">
      {input !== '' && <Button label="Clear" variant="secondary" className="flex-1" onPress={() => selectOption('')} />}
      <Button label="Cancel" variant="secondary" className="flex-1" onPress={() => setIsOpen(false)} />
    </View>
  );
  return (
    <>
      <SelectField
        label={label}
        isRequired={isRequired}
        error={error}
        hint={hint}
        value={input}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} footer={footer} onClose={() => setIsOpen(false)}>
        <OptionList options={options} selectedOption={input} onSelect={selectOption} />
      </Sheet>
    </>
  );
}
