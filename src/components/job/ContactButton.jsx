import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { Platform } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useAdapters } from '@/contexts/ServicesContext';
import {
  createCallUrl,
  createDirectionsUrl,
  createEmailUrl,
  createTextUrl,
  getDialableNumber,
} from '@/domain/contactUrls';
import { showErrorToast } from '@/utils/toast';

const hasPhoneNumber = (job) => getDialableNumber(job.contactPhone) !== '';

const CONTACT_ACTIONS = {
  call: { icon: Phone, verb: 'Call', appName: 'calling', createUrl: createCallUrl, isAvailable: hasPhoneNumber },
  text: {
    icon: MessageSquare,
    verb: 'Text',
    appName: 'messaging',
    createUrl: createTextUrl,
    isAvailable: hasPhoneNumber,
  },
  email: {
    icon: Mail,
    verb: 'Email',
    appName: 'mail',
    createUrl: createEmailUrl,
    isAvailable: (job) => job.contactEmail,
  },
  navigate: {
    icon: Navigation,
    verb: 'Navigate to',
    appName: 'maps',
    createUrl: (job) => createDirectionsUrl(job, Platform.OS),
    isAvailable: () => true,
  },
};

/** Opens another app for `action`: `call`, `text`, `email` or `navigate`. Renders nothing if the job lacks the detail. */
export function ContactButton({ job, action }) {
  const { links } = useAdapters();
  const { icon, verb, appName, createUrl, isAvailable } = CONTACT_ACTIONS[action];
  if (!isAvailable(job)) return null;

  const openApp = () => links.openUrl(createUrl(job)).catch(() => showErrorToast(`Couldn’t open a ${appName} app.`));
  return <IconButton icon={icon} label={`${verb} ${job.customerName}`} onPress={openApp} />;
}
