import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';

import { ContactButton } from '@/components/job/ContactButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatLocality } from '@/domain/address';
import { isBlank } from '@/domain/text';

export function ContactCard({ job }) {
  const navigation = useNavigation();
  const showOnMap = () => navigation.popTo('Tabs', { screen: 'Map', params: { jobId: job.id } });

  return (
    <RowGroup>
      <ListRow
        icon={MapPin}
        title={job.address}
        subtitle={formatLocality(job)}
        accessibilityHint="Opens the map"
        onPress={showOnMap}
        actions={<ContactButton job={job} action="navigate" />}
      />
      {!isBlank(job.contactPhone) && (
        <ListRow
          icon={UserRound}
          title={job.contactPhone}
          subtitle="Contact"
          actions={
            <>
              <ContactButton job={job} action="text" />
              <ContactButton job={job} action="call" />
            </>
          }
        />
      )}
      {!isBlank(job.contactEmail) && (
        <ListRow icon={AtSign} title={job.contactEmail} actions={<ContactButton job={job} action="email" />} />
      )}
      {!isBlank(job.description) && (
        <Text selectable className="py-4">
          {job.description}
        </Text>
      )}
    </RowGroup>
  );
}
