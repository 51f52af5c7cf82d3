import type { Run } from '../../storage/run';

import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useMoney } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { useExplain } from '../shared/Info';
import { realityChecks } from './realityChecks';

const MARKS = {
  good: { icon: faCircleCheck, color: 'accent' },
  caution: { icon: faCircleExclamation, color: 'warning' },
  neutral: { icon: faCircleMinus, color: 'muted' },
} as const;

export function RealitySection({ run }: { run: Run }) {
  const explain = useExplain();
  return (
    <View role="group" aria-label="Reality check">
      <Caption title="Reality check" />
      <Divider bold />
      {realityChecks(run, useMoney()).map(({ topic, verdict, title, detail, value, amount = 0 }) => (
        <Row
          key={topic}
          title={title}
          detail={detail}
          before={<Icon {...MARKS[verdict]} size={15} />}
          after={
            <Text
              variant="label"
              figures
              color={amount < 0 ? 'loss' : amount > 0 && verdict === 'good' ? 'accent' : 'strong'}
            >
              {value}
            </Text>
          }
          onPress={() => explain(topic)}
        />
      ))}
    </View>
  );
}
