import type { ConditionType } from '../../engine/conditions';
import type { Topic } from '../../learn/topics';

import { CONDITIONS } from '../../engine/conditions';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

export function TopicSheet({ topic, onClose }: { topic: Topic; onClose(): void }) {
  const definition = CONDITIONS[topic as ConditionType];
  return (
    <Sheet title={definition?.label ?? topic} onClose={onClose}>
      <Row quiet title={definition?.summary ?? ''} />
    </Sheet>
  );
}
