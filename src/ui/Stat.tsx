import type { ColorName } from './theme';

import { Text } from './Text';

export interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** A figure under its label. The parent gives it its box. */
export function Stat({ label, value, color }: StatProps) {
  return (
    <>
      <Text variant="small">{label}</Text>
      <Text variant="title" color={color} figures>
        {value}
      </Text>
    </>
  );
}
