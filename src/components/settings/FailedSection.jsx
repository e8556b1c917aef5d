import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFailedEntries } from '@/hooks/useFailedEntries';

import { SyncButton } from './SyncButton';

export function FailedSection() {
  const { failedEntries, retryEntries, discardEntry } = useFailedEntries();
  if (failedEntries.length === 0) return null;

  function renderRow({ id, title, jobLabel, reason, canDiscard }) {
    const action = canDiscard ? (
      <Button label="Discard" variant="secondary" size="small" onPress={() => discardEntry(id)} />
    ) : (
      <SyncButton label="Retry" onSync={retryEntries} />
    );
    return <ListRow key={id} title={`${title}\n${jobLabel}`} subtitle={reason} actions={action} />;
  }

  return (
    <View>
      <SectionLabel color="danger">Couldn’t send</SectionLabel>
      <RowGroup>{failedEntries.map(renderRow)}</RowGroup>
    </View>
  );
}
