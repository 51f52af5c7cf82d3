import type { Condition } from '../../engine/strategy';
import type { FieldProblems } from '../../state/draftFields';

import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';

import { CONDITIONS } from '../../engine/conditions';
import { paramKey } from '../../engine/strategy';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { makeStyles, RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { InfoButton } from '../shared/Info';
import { KIND_LABELS } from './ConditionPicker';
import { DraftNumber } from './DraftNumber';

interface ConditionCardProps {
  row: Condition;
  problems: FieldProblems;
  onChangeType(): void;
  onRemove(): void;
}

export function ConditionCard({ row, problems, onChangeType, onRemove }: ConditionCardProps) {
  const styles = useStyles();
  const { label, kind, params } = CONDITIONS[row.type];
  const specs = Object.entries(params);
  // A long, odd list opens with a field of its own, so that the rest fall into their pairs.
  const leadsAlone = specs.length > 3 && specs.length % 2 === 1;
  return (
    <View role="group" aria-label={label} style={[styles.card, styles[row.side]]}>
      <View style={layout.row}>
        <Touch aria-label={`Change ${label}`} onPress={onChangeType} style={styles.title}>
          <Text variant="label" style={layout.shrink}>
            {label}
          </Text>
          <Badge label={KIND_LABELS[kind]} />
        </Touch>
        <InfoButton topic={row.type} about={label} />
        <IconButton icon={faXmark} label={`Remove ${label}`} onPress={onRemove} />
      </View>
      <View style={styles.fields}>
        {specs.map(([name, spec], index) => {
          const field = paramKey(row.id, name);
          return (
            <DraftNumber
              key={name}
              field={field}
              name={`${label} ${spec.label}`}
              spec={spec}
              value={row.params[name]}
              problem={problems[field]}
              style={[styles.field, leadsAlone && index === 0 && styles.alone]}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderWidth: 1, borderLeftWidth: 3, borderColor: colors.divider, borderRadius: RADIUS.field },
  buy: { borderLeftColor: colors.buy },
  sell: { borderLeftColor: colors.sell },
  title: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingLeft: 12,
    paddingVertical: 4,
  },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingHorizontal: 12, paddingBottom: 11 },
  field: { flexGrow: 1, flexBasis: '40%' },
  alone: { flexBasis: '100%' },
}));
