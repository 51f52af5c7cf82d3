import type { Health } from '../../storage/document';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';

import { IconButton } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';

const WORDS = {
  damaged: [
    'had damaged data',
    'All that could be read is here, and saving goes on. A copy of the damaged data is kept on this device.',
  ],
  newer: [
    'came from a newer Hindcast',
    'This version cannot open or change that data, and leaves it untouched. Update the app to get it back.',
  ],
  unreadable: ['could not be read', 'The device’s storage did not answer. Nothing has been changed or removed.'],
};

interface HealthNoticeProps {
  health: Health;
  /** What was stored, such as "Your history". */
  subject: string;
  onRetry?(): void;
}

/** Tells the user that a stored value did not open whole. */
export function HealthNotice({ health, subject, onRetry }: HealthNoticeProps) {
  const [isDismissed, setDismissed] = useState(false);
  if (health === 'sound' || isDismissed) return null;
  const [state, message] = WORDS[health];
  return (
    <Notice
      tone={health === 'damaged' ? 'warning' : 'error'}
      title={`${subject} ${state}`}
      message={message}
      actions={health === 'unreadable' && onRetry ? [{ label: 'Try again', run: onRetry }] : []}
      corner={
        health === 'damaged' && (
          <IconButton icon={faXmark} size={14} label="Dismiss" onPress={() => setDismissed(true)} />
        )
      }
      style={layout.card}
    />
  );
}
