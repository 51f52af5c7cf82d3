import type { Run } from '../../storage/run';

import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '../../state/context';
import { GUTTER } from '../../ui/theme';
import { EmailSheet } from '../export/EmailSheet';
import { ShareSheet } from '../export/ShareSheet';
import { LabelsSheet } from '../labels/LabelsSheet';
import { BottomBar } from '../shared/BottomBar';
import { useShowFinishedRun } from '../shared/routes';
import { TaskStatus } from '../shared/TaskStatus';

const SHEETS = { labels: LabelsSheet, email: EmailSheet, share: ShareSheet };

export function ResultActions({ run }: { run: Run }) {
  const { history, runner, createTask } = useApp();
  const showRun = useShowFinishedRun();
  const [task] = useState(createTask);
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];
  return (
    <>
      <TaskStatus task={task} style={styles.status} />
      <BottomBar
        items={[
          {
            label: run.starred ? 'Starred' : 'Star',
            icon: faStar,
            active: run.starred ? 'warning' : undefined,
            onPress: () => history.toggleStar(run.id),
          },
          { label: 'Tags/Notes', icon: faTag, onPress: () => setSheet('labels') },
          { label: 'Email', icon: faEnvelope, onPress: () => setSheet('email') },
          { label: 'Share', icon: faShareNodes, onPress: () => setSheet('share') },
          { label: 'Re-run', icon: faRotateRight, onPress: () => runner.rerun(task, run, showRun) },
        ]}
      />
      {OpenSheet && <OpenSheet run={run} onClose={() => setSheet(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ status: { marginHorizontal: GUTTER, marginVertical: 8 } });
