import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFailedEntries } from '@/hooks/useFailedEntries';
import { joinDetails } from '@/utils/wording';

export function FailedSection() {
  const { failedEntries, retryEntries, discardEntry } = useFailedEntries();
  if (failedEntries.length === 0) return null;

  function renderRow({ id, title, jobLabel, reason, canDiscard }) {
    const description = joinDetails(title, jobLabel);
    const action = canDiscard
      ? { label: 'Discard', variant: 'secondary', onPress: () => discardEntry(id) }
      : { label: 'Retry', onPress: retryEntries };
    return (
      <ListRow
        key={id}
        icon={CloudAlert}
        title={description}
        subtitle={reason}
        actions={<Button size="small" accessibilityHint={description} {...action} />}
      />
    );
  }

  return (
    <View>
      <SectionLabel color="danger">{"Couldn't send"}</SectionLabel>
      <RowGroup>{failedEntries.map(renderRow)}</RowGroup>
    </View>
  );
}
