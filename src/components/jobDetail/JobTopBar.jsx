import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenStatusBar } from '@/components/ui/ScreenStatusBar';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';

/** Shows the job's number, or its customer once the summary has scrolled away. `job` is null while there is none. */
export function JobTopBar({ job, isSummaryHidden }) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const titleProps = isSummaryHidden
    ? { variant: 'subheading', color: 'onHeader', children: job?.customerName }
    : { weight: 'semibold', color: 'headerMuted', children: job && (job.number ?? 'New') };

  return (
    <View className="bg-header" style={{ paddingTop: insets.top }}>
      <ScreenStatusBar style="light" />
      <View className="min-h-14 flex-row items-center gap-1 pl-1 pr-4">
        <IconButton icon={ChevronLeft} label="Back" variant="plainHeader" onPress={goBack} />
        <Text numberOfLines={1} className="flex-1 pr-2" {...titleProps} />
        {job && (
          // The Completed pill has the header's own color, so it needs an outline here.
          <View className={job.status === 'completed' ? 'rounded-full border border-outline' : ''}>
            <StatusPill status={job.status} />
          </View>
        )}
      </View>
    </View>
  );
}
