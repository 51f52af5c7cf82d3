import type { RangePart } from '../../optimizer/rangeEntry';
import type { SetupField } from '../../optimizer/setup';

import { StyleSheet, View } from 'react-native';

import { CONDITIONS } from '../../engine/conditions';
import { countValues } from '../../engine/search/grid';
import { formatPlain } from '../../format/numbers';
import { RANGE_PARTS } from '../../optimizer/rangeEntry';
import { formatSize } from '../../optimizer/wording';
import { useApp } from '../../state/context';
import { FieldProblem } from '../../ui/Field';
import { NumberField } from '../../ui/NumberField';
import { CheckRow } from './CheckRow';

const PARTS = Object.entries(RANGE_PARTS) as [RangePart, string][];

/** A parameter's check box and, once checked, its min, max and step. */
export function RangeField({ field: { slot, parameter, entry, range, problems } }: { field: SetupField }) {
  const { setEntry } = useApp().optimizer;
  const { row, spec } = parameter;
  const name = `${CONDITIONS[row.type].label} ${spec.label}`;
  const now = `Now ${formatPlain(row.params[parameter.name])}${spec.unit ?? ''}`;
  return (
    <View>
      <CheckRow
        label={spec.label}
        name={name}
        aside={range ? `${now} · ${formatSize(countValues(range), 'value')}` : now}
        isChecked={entry.isChecked}
        onChange={(isChecked) => setEntry(slot, { ...entry, isChecked })}
      />
      {entry.isChecked && (
        <View style={styles.range}>
          <View style={styles.parts}>
            {PARTS.map(([part, label]) => (
              <NumberField
                key={part}
                name={`${name} ${label}`}
                spec={{ label, whole: spec.whole, min: part === 'step' ? 0 : spec.min }}
                text={entry[part]}
                // A third of the row is too narrow for a sentence, so the field is only marked and the message follows.
                problem={problems[part] && ''}
                onChange={(text) => setEntry(slot, { ...entry, [part]: text })}
                style={styles.part}
              />
            ))}
          </View>
          {PARTS.map(([part, label]) => (
            <FieldProblem key={part} message={problems[part] && `${label}: ${problems[part]}`} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  range: { paddingHorizontal: 12, paddingBottom: 6 },
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  part: { flexGrow: 1, flexBasis: 96 },
});
