import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@app/components/Card';
import ProgressBar from '@app/components/ProgressBar';
import Row from '@app/components/Row';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { MARGIN } from '@app/theme/metrics';

import type { Membership } from '../familyStorage';
import useSyncStatus from '../hooks/useSyncStatus';

type Props = { membership: Membership };

const DEBOUNCE_MS = 1500;

/** A quick sync passes through several states, and only the last is worth hearing. */
function useDebouncedAnnouncement(message: string | null): void {
  const [settledMessage, setSettledMessage] = useState<string | null>(null);
  useAnnouncement(settledMessage);

  useEffect(() => {
    const timer = setTimeout(() => setSettledMessage(message), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}

function SyncStatusCard({ membership }: Props): ReactElement {
  const {
    icon,
    label,
    detail,
    announcement = label,
    progress,
  } = useSyncStatus(membership);
  useDebouncedAnnouncement(announcement);

  return (
    <Card>
      <Row icon={icon} label={label} detail={detail} />
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label={label} fraction={progress} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: MARGIN, paddingBottom: MARGIN },
});

export default SyncStatusCard;
