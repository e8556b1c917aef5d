import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';

export const EMAIL_STATES = {
  queued: { icon: Mail, label: 'Email queued' },
  sent: { icon: MailCheck, label: 'Email sent' },
  failed: { icon: MailX, label: 'Email failed', color: 'danger', advice: 'Ask the office to send it again.' },
};
