import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useGoBack } from '@/hooks/useGoBack';

const EXPLANATIONS = {
  removed: {
    icon: UserRoundX,
    title: 'This job is no longer yours',
    message: 'The office took it off your list. Anything you saved on it still reaches them.',
  },
  cancelled: {
    icon: CircleX,
    title: 'This job was cancelled',
    message: 'It can’t be changed any more. Anything you saved on it still reaches the office.',
  },
  completed: { icon: CircleCheck, title: 'This job is completed', message: 'It can’t be changed any more.' },
  unreadable: {
    icon: CircleAlert,
    title: 'Couldn’t open this job',
    message: 'Your saved work is safe on this phone.',
  },
};

export const getUnavailableTitle = (reason) => EXPLANATIONS[reason].title;

/** Replaces a job's screen. `reason` is `removed`, `cancelled`, `completed` or `unreadable`. */
export function JobUnavailable({ reason, onRetry }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const explanation = EXPLANATIONS[reason];
  useAnnouncement(explanation.title);

  const actions = {
    removed: { label: 'Back to jobs', onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }) },
    unreadable: { label: 'Try again', onPress: onRetry },
  };
  const action = actions[reason] ?? { label: 'Back to the job', onPress: goBack };

  return (
    <EmptyState {...explanation}>
      <Button {...action} />
    </EmptyState>
  );
}
