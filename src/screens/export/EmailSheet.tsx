import type { Run } from '../../storage/run';

import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faCode } from '@fortawesome/free-solid-svg-icons/faCode';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { useStore } from '@nanostores/react';
import { useEffect, useState } from 'react';

import { attachmentsOf } from '../../export/email';
import { useApp } from '../../state/context';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';
import { createEmailTask } from './emailTask';

const ICONS = { trades: faTable, chart: faChartLine, python: faCode };

/** Starts as it opens, and closes by itself once the composer has the files. Closing it sooner cancels. */
export function EmailSheet({ run, onClose }: { run: Run; onClose(): void }) {
  const app = useApp();
  const theme = useTheme();
  const [task] = useState(() => createEmailTask(app, run, theme));
  const status = useStore(task.$status);

  useEffect(() => task.$status.listen(({ state }) => state === 'done' && onClose()), [task, onClose]);
  useEffect(() => {
    void task.start();
    return task.cancel;
  }, [task]);

  if (status.state === 'done') return null;
  const footer =
    status.state === 'working' ? (
      <Progress label={status.label} done={status.progress} onCancel={onClose} />
    ) : (
      <Notice
        tone={status.state === 'failed' ? 'error' : 'info'}
        title={status.title}
        message={status.message}
        actions={status.offers}
      />
    );
  return (
    <Sheet title="Email this run" onClose={onClose} footer={footer}>
      {attachmentsOf(run).map(({ kind, title, detail }) => (
        <Row key={kind} title={title} detail={detail} before={<Icon icon={ICONS[kind]} />} />
      ))}
    </Sheet>
  );
}
