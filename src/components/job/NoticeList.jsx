import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNotices } from '@/hooks/useNotices';
import { getSaveErrorMessage } from '@/services/sync/actionError';
import { showErrorToast } from '@/utils/toast';

/** Shows the notices of `jobId`, or without it those of jobs that left the phone or were closed. */
export function NoticeList({ jobId, className = '' }) {
  const { notices: allNotices, dismissNotice, resendNotice } = useNotices(jobId);
  // Job Detail has a permanent banner for a cancelled job.
  const notices = allNotices.filter(({ kind }) => !jobId || kind !== 'job_cancelled');
  useAnnouncement(notices.map((notice) => notice.title).join('. '));
  if (notices.length === 0) return null;

  function listActions({ id, canResend }) {
    const dismiss = () => dismissNotice(id);
    if (!canResend) return [{ label: 'Got it', onPress: dismiss }];
    const resend = () => resendNotice(id).catch((error) => showErrorToast(getSaveErrorMessage(error)));
    return [
      { label: 'Use mine', onPress: resend },
      { label: 'Keep theirs', onPress: dismiss },
    ];
  }

  return (
    <View className={`gap-3 ${className}`}>
      {notices.map((notice) => (
        <Banner key={notice.id} title={notice.title} message={notice.message} actions={listActions(notice)} />
      ))}
    </View>
  );
}
