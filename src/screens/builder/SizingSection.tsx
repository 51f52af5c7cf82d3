import type { Sizing } from '../../engine/strategy';

import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZING_SPECS } from '../../engine/validate';
import { useApp } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { ChipGroup } from '../../ui/Chip';
import { GUTTER } from '../../ui/theme';
import { InfoButton } from '../shared/Info';
import { DraftNumber } from './DraftNumber';

const MODES = [
  { value: 'amount', label: 'Amount' },
  { value: 'quantity', label: 'Quantity' },
] as const;

export function SizingSection({ sizing, problem }: { sizing: Sizing; problem: string | undefined }) {
  const { draft } = useApp();
  const spec = SIZING_SPECS[sizing.sizingMode];
  // Each mode keeps its own value: 1,000 dollars must not turn into 1,000 BTC.
  const lastValues = useRef({ amount: SIZING_SPECS.amount.initial, quantity: SIZING_SPECS.quantity.initial });

  function setMode(sizingMode: Sizing['sizingMode']) {
    lastValues.current[sizing.sizingMode] = sizing.sizingValue;
    draft.edit({ sizingMode, sizingValue: lastValues.current[sizingMode] });
  }

  return (
    <>
      <Caption title="Each trade">
        <InfoButton topic="sizing" about="trade size" flush />
      </Caption>
      <View style={styles.sizing}>
        <ChipGroup name="Trade size" options={MODES} value={sizing.sizingMode} onChange={setMode} />
        <DraftNumber
          field="sizingValue"
          name={`${spec.label} each trade`}
          spec={spec}
          value={sizing.sizingValue}
          problem={problem}
          style={styles.value}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sizing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 10,
    paddingHorizontal: GUTTER,
  },
  value: { flexGrow: 1, flexBasis: 120 },
});
