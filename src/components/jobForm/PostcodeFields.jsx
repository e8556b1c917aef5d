import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { applyPostcodeLookup, changePostcode, chooseTown, listTownSuggestions, typeTown } from '@/domain/jobForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePostcodeLookup } from '@/hooks/usePostcodeLookup';
import { useThemeColors } from '@/hooks/useThemeColors';

const MIN_SIDE_BY_SIDE_WIDTH = 350;

const LOOKUP_HINTS = {
  notFound: 'Postcode not found. Check it, or type the town yourself.',
  offline: 'You’re offline, so type the town yourself.',
  failed: 'Couldn’t look up the postcode. Type the town yourself.',
};

function TownChoices({ lookup, selectedTown, onChoose }) {
  const towns = listTownSuggestions(lookup, selectedTown);
  const instruction = towns.length < lookup.towns.length ? 'Choose one, or type to find it.' : 'Choose one.';
  return (
    <View>
      <Text variant="supporting">
        This postcode covers {lookup.towns.length} towns. {instruction}
      </Text>
      <View role="radiogroup" aria-label="Towns in this postcode" className="flex-row flex-wrap gap-x-2">
        {towns.map((town) => (
          <Chip
            key={town.town}
            label={town.town}
            isSelected={town.town === selectedTown}
            onPress={() => onChoose(town)}
          />
        ))}
      </View>
    </View>
  );
}

function LookupIndicator({ status }) {
  const colors = useThemeColors();
  if (status === 'loading') return <ActivityIndicator aria-label="Looking up the postcode" color={colors.muted} />;
  return <Icon icon={CircleCheck} color="success" size={20} />;
}

/** The postcode and the town. Only a changed postcode is looked up, so opening a job never alters it. */
export function PostcodeFields({ draft, initialValues, getFieldProps }) {
  const { values, changedValues, setValues } = draft;
  const { status, lookup } = usePostcodeLookup(changedValues.postcode ?? '');
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  const isLookupUnapplied = lookup !== undefined && values.coordinates === null;
  useAnnouncement(lookup ? 'Postcode found' : LOOKUP_HINTS[status]);

  useEffect(() => {
    if (isLookupUnapplied) setValues((current) => applyPostcodeLookup(current, lookup));
  }, [isLookupUnapplied, lookup, setValues]);

  return (
    <View className="gap-1.5">
      <View className={isSideBySide ? 'flex-row gap-3' : 'gap-4'}>
        <TextField
          {...getFieldProps('postcode')}
          label="Postcode"
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={['loading', 'found'].includes(status) && <LookupIndicator status={status} />}
          onChangeText={(postcode) => setValues((current) => changePostcode(current, postcode, initialValues))}
          className={isSideBySide ? 'w-[44%]' : ''}
        />
        <TextField
          {...getFieldProps('town')}
          label="Town"
          autoCapitalize="words"
          onChangeText={(town) => setValues(typeTown(town, lookup))}
          className={isSideBySide ? 'flex-1' : ''}
        />
      </View>
      {LOOKUP_HINTS[status] && <Text variant="supporting">{LOOKUP_HINTS[status]}</Text>}
      {lookup?.towns.length > 1 && (
        <TownChoices lookup={lookup} selectedTown={values.town} onChoose={(town) => setValues(chooseTown(town))} />
      )}
    </View>
  );
}
