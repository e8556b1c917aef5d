import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pause from 'lucide-react-native/icons/pause';
import { View } from 'react-native';

import { NoticeList } from '@/components/job/NoticeList';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { isBillableStatus } from '@/domain/jobStatus';

import { ClosedJobBanner } from './ClosedJobBanner';
import { ContactCard } from './ContactCard';
import { DocumentsRow } from './DocumentsRow';
import { DocumentsSection } from './DocumentsSection';
import { PausedJobBanner } from './PausedJobBanner';
import { ProgressLog } from './ProgressLog';
import { RecordedWork } from './RecordedWork';
import { WorkSection } from './WorkSection';

export function JobSections({ job }) {
  const navigation = useNavigation();
  return (
    <View className="gap-5 p-4">
      {!job.isActive && <ClosedJobBanner job={job} />}
      {job.status === 'paused' && <PausedJobBanner reports={job.reports} />}
      <NoticeList jobId={job.id} />
      <ContactCard job={job} />
      <WorkSection job={job}>
        {isBillableStatus(job.status) && <DocumentsRow job={job} />}
        {job.status === 'on_site' && (
          <ListRow
            icon={Pause}
            title="Pause"
            subtitle="Parts, nobody home, break"
            onPress={() => navigation.navigate('ProgressReport', { jobId: job.id, statusTo: 'paused' })}
          />
        )}
      </WorkSection>
      <DocumentsSection job={job} />
      <RecordedWork job={job} />
      <ProgressLog reports={job.reports} />
      <RowGroup>
        <ListRow
          icon={CalendarPlus}
          title="Follow-up"
          subtitle="Book another visit for this customer"
          onPress={() => navigation.navigate('JobForm', { followUpOfJobId: job.id })}
        />
      </RowGroup>
    </View>
  );
}
