import type { ReactNode } from 'react';

import { View } from 'react-native';

import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS } from '../../ui/theme';

export function Section({ heading, children }: { heading: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="title" style={styles.heading}>
        {heading}
      </Text>
      {children}
    </View>
  );
}

/** `lead` is a first word in bold. */
export function Paragraph({ lead, text }: { lead?: string; text: string }) {
  return (
    <Text variant="reading" style={useStyles().block}>
      {lead !== undefined && <Text variant="reading" weight="bold" color="strong">{`${lead} `}</Text>}
      {text}
    </Text>
  );
}

function StepNumber({ number }: { number: number }) {
  return (
    <View style={useStyles().number}>
      <Text variant="small" weight="bold" color="strong" align="center" figures>
        {number}
      </Text>
    </View>
  );
}

export function Points({ points, mark = 'dot' }: { points: readonly string[]; mark?: 'dot' | 'warning' | 'number' }) {
  const styles = useStyles();
  return (
    <View role="list">
      {points.map((point, index) => (
        <View key={point} role="listitem" style={[styles.block, styles.point]}>
          {mark === 'number' ? <StepNumber number={index + 1} /> : <View style={[styles.dot, styles[mark]]} />}
          <Text variant="reading" style={layout.fill}>
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  section: { marginTop: 18, marginBottom: 8 },
  heading: { marginHorizontal: GUTTER },
  block: { marginHorizontal: GUTTER, marginTop: 8 },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  number: { minWidth: 20, marginTop: 2, padding: 1, borderRadius: RADIUS.chip, backgroundColor: colors.pressed },
  dot: { width: 6, height: 6, marginTop: 9, marginHorizontal: 2, borderRadius: 3, backgroundColor: colors.muted },
  warning: { backgroundColor: colors.warning },
}));
