import type { ReactElement } from 'react';

import useAnnouncement from '@app/hooks/useAnnouncement';
import type { IconName } from '@app/theme/icons';

import Card from '../Card';
import Row from '../Row';

/** Something that needs the user, and where a press takes them. */
export type Reminder = {
  icon: IconName;
  label: string;
  detail?: string;
  /** Announced once, when the reminder appears. */
  announcement?: string;
  /** False if a press acts at once, and opens no screen. */
  opens?: boolean;
  onPress: () => void;
};

function ReminderCard({ announcement, ...row }: Reminder): ReactElement {
  useAnnouncement(announcement ?? null);

  return (
    <Card>
      <Row opens {...row} />
    </Card>
  );
}

export default ReminderCard;
