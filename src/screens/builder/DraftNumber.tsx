import type { StyleProp, ViewStyle } from 'react-native';
import type { ParamSpec } from '../../engine/conditions/params';

import { useStore } from '@nanostores/react';

import { formatForField } from '../../format/numbers';
import { useApp } from '../../state/context';
import { grainOf } from '../../state/draftFields';
import { NumberField } from '../../ui/NumberField';

interface DraftNumberProps {
  field: string;
  name: string;
  spec: ParamSpec;
  value: number;
  problem: string | undefined;
  style: StyleProp<ViewStyle>;
}

/** A number field that is tied to the draft. */
export function DraftNumber({ field, value, ...props }: DraftNumberProps) {
  const { draft } = useApp();
  const { typed, strategy } = useStore(draft.$draft);
  return (
    <NumberField
      {...props}
      text={typed[field] ?? formatForField(value, grainOf(strategy, field))}
      onChange={(text) => draft.type(field, text)}
      onLeave={() => draft.settle(field)}
    />
  );
}
