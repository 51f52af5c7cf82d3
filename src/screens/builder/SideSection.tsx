import type { ConditionType } from '../../engine/conditions';
import type { Condition, Join, Side } from '../../engine/strategy';
import type { FieldProblems } from '../../state/draftFields';

import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { joinsCrosses, testsOf } from '../../engine/chain';
import { CONDITIONS, initialParams } from '../../engine/conditions';
import { withoutRow, withRow } from '../../engine/edit';
import { MAX_ROWS } from '../../engine/strategy';
import { formatChain } from '../../format/rule';
import { useApp } from '../../state/context';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { ChipGroup } from '../../ui/Chip';
import { FieldProblem } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { InfoButton } from '../shared/Info';
import { ConditionCard } from './ConditionCard';
import { ConditionPicker } from './ConditionPicker';

const JOINS = (['AND', 'OR'] as const).map((join) => ({ value: join, label: join }));

interface SideSectionProps {
  side: Side;
  rows: Condition[];
  problems: FieldProblems;
}

/** The Buy or the Sell block. */
export function SideSection({ side, rows, problems }: SideSectionProps) {
  const styles = useStyles();
  const { draft } = useApp();
  const [picking, setPicking] = useState<{ row?: Condition }>();
  const tests = testsOf(rows);
  const isMixed = tests.length === MAX_ROWS && tests[0].join !== tests[1].join;

  const change = (id: string, patch: Partial<Condition>) =>
    draft.edit({ [side]: rows.map((row) => (row.id === id ? { ...row, ...patch } : row)) });

  function choose(type: ConditionType) {
    if (!picking?.row) draft.edit({ [side]: withRow(rows, side, type) });
    else if (picking.row.type !== type) change(picking.row.id, { type, params: initialParams(type) });
    setPicking(undefined);
  }

  const joinAfter = (row: Condition) =>
    tests.slice(0, -1).includes(row) ? (
      <View style={styles.join}>
        <ChipGroup<Join | null>
          name={`Join after ${CONDITIONS[row.type].label}`}
          options={JOINS}
          value={row.join}
          onChange={(join) => change(row.id, { join })}
        />
        <InfoButton topic="joins" about="AND and OR" />
      </View>
    ) : (
      <View style={styles.gap} />
    );

  const cards = rows.map((row, index) => (
    <Fragment key={row.id}>
      {index > 0 && joinAfter(rows[index - 1])}
      <ConditionCard
        row={row}
        problems={problems}
        onChangeType={() => setPicking({ row })}
        onRemove={() => draft.edit({ [side]: withoutRow(rows, row.id) }, `Removed ${CONDITIONS[row.type].label}`)}
      />
    </Fragment>
  ));

  return (
    <View role="group" aria-label={side === 'buy' ? 'Buy conditions' : 'Sell conditions'}>
      <Caption title={side === 'buy' ? 'Buy when' : 'Sell when'} color={side}>
        <Button
          kind="plain"
          color="body"
          icon={faPlus}
          label="Add"
          name={`Add ${side} condition`}
          disabled={rows.length >= MAX_ROWS}
          onPress={() => setPicking({})}
          style={styles.add}
        />
      </Caption>
      <View style={styles.rows}>
        <View style={isMixed && styles.bracket}>
          {isMixed && (
            <Text variant="caption" style={styles.bracketTitle}>
              Judged together first
            </Text>
          )}
          {cards.slice(0, 2)}
        </View>
        {cards.slice(2)}
        {isMixed && (
          <Text variant="small" color="body" style={styles.hint}>
            Reads as: {formatChain(rows, (row) => CONDITIONS[row.type].label)}
          </Text>
        )}
        {joinsCrosses(rows) && (
          <Text variant="small" color="warning" style={styles.hint}>
            Two crosses joined by AND must land on the same candle, which is rare.
          </Text>
        )}
        <FieldProblem message={problems[side]} />
      </View>
      {picking && (
        <ConditionPicker
          side={side}
          rows={rows}
          current={picking.row?.type}
          onChoose={choose}
          onClose={() => setPicking(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  add: { marginRight: -8 },
  rows: { paddingHorizontal: GUTTER },
  join: { flexDirection: 'row', justifyContent: 'center', paddingLeft: TOUCH_SIZE },
  gap: { height: 10 },
  bracket: {
    marginHorizontal: -8,
    padding: 7,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: RADIUS.sheet,
  },
  bracketTitle: { marginBottom: 6, marginLeft: 2 },
  hint: { marginTop: 8 },
}));
