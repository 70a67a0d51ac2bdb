import type { ReactNode } from 'react';

import { useServices } from '../../hooks/useServices';
import type { ReminderFailure } from '../../store/reminder';
import { Notice } from '../ui/Notice';

type Props = { failure: ReminderFailure };

const NOTICES = {
  denied: {
    title: 'Notifications are turned off',
    message:
      'Allow notifications for Kithmap in your phone’s settings, then turn the reminder on again.',
  },
  undetermined: {
    title: 'The reminder needs your permission',
    message: 'Turn it on again, and allow notifications when your phone asks.',
  },
  schedulingFailed: {
    title: 'The reminder couldn’t be set',
    message: 'Kithmap tries again the next time you open it.',
  },
};

export function ReminderFailureNotice({ failure }: Props): ReactNode {
  const { reminderScheduler } = useServices();
  const settingsLink = {
    label: 'Open phone settings',
    onPress: reminderScheduler.openSystemSettings,
  };
  return (
    <Notice
      icon="notifications-off-outline"
      action={failure === 'denied' ? settingsLink : undefined}
      {...NOTICES[failure]}
    />
  );
}
