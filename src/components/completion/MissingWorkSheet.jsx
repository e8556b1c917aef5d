import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SignatureIcon from 'lucide-react-native/icons/signature';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/utils/wording';

const PROMPTS_BY_TYPE = {
  text: 'Fill this in',
  number: 'Enter a number',
  date: 'Choose a date',
  picklist: 'Choose an option',
  checkbox: 'Tick to confirm',
};

/** Lists `missingWork`, the result of getMissingWork. Each row opens the screen that supplies it. */
export function MissingWorkSheet({ jobId, missingWork: { missingFields, isSignatureMissing, missingCount }, onClose }) {
  const navigation = useNavigation();

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, { jobId, ...params });
  }

  return (
    <Sheet
      isVisible
      title={`${formatCount(missingCount, 'thing')} before you complete`}
      subtitle={missingCount === 1 ? 'Tap it to finish it now.' : 'Tap one to finish it now.'}
      footer={<Button label="Not now" variant="secondary" onPress={onClose} />}
      onClose={onClose}
    >
      <RowGroup isCard={false}>
        {missingFields.map(({ key, label, type }) => (
          <ListRow
            key={key}
            icon={ListChecks}
            title={label}
            subtitle={PROMPTS_BY_TYPE[type]}
            onPress={() => openScreen('EditFields', { focusFieldKey: key })}
          />
        ))}
        {isSignatureMissing && (
          <ListRow
            icon={SignatureIcon}
            title="Customer signature"
            subtitle="Required for this job"
            onPress={() => openScreen('Signature')}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
