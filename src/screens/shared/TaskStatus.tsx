import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PriceTask } from '../../state/priceTask';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';

interface TaskStatusProps {
  task: PriceTask;
  /** Spaces the progress bar and the failure. */
  style?: StyleProp<ViewStyle>;
  /** The controls that start the task. The progress bar takes their place while it works. */
  children?: ReactNode;
}

export function TaskStatus({ task, style, children }: TaskStatusProps) {
  const status = useStore(task.$status);
  if (status.state === 'working') {
    return (
      <View style={style}>
        <Progress label={status.label} done={status.progress} onCancel={status.canCancel ? task.reset : undefined} />
      </View>
    );
  }
  return (
    <>
      {status.state === 'failed' && (
        <Notice
          tone="error"
          title={status.message}
          message={status.detail}
          actions={status.offers}
          corner={<IconButton icon={faXmark} size={14} label="Dismiss" onPress={task.reset} />}
          style={style}
        />
      )}
      {children}
    </>
  );
}
