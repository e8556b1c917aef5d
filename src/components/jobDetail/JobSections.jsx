import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { View } from 'react-native';

import { NoticeList } from '@/components/job/NoticeList';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { isBillableStatus } from '@/domain/jobStatus';

import { ClosedJobBanner } from './ClosedJobBanner';
import { ContactCard } from './ContactCard';
import { DocumentsRow } from './DocumentsRow';
import { DocumentsSection } from './DocumentsSection';
import { ProgressLog } from './ProgressLog';
import { RecordedWork } from './RecordedWork';
import { WorkSection } from './WorkSection';

export function JobSections({ job }) {
  const navigation = useNavigation();
  return (
    <View className="gap-5 p-4">
      {!job.isActive && <ClosedJobBanner job={job} />}
      <NoticeList jobId={job.id} />
      <ContactCard job={job} />
      <WorkSection job={job}>{isBillableStatus(job.status) && <DocumentsRow job={job} />}</WorkSection>
      <RecordedWork job={job} />
      <DocumentsSection job={job} />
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
