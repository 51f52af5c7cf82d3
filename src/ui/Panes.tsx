import type { ReactNode } from 'react';

import { View } from 'react-native';

import { layout } from './Frame';
import { makeStyles } from './theme';

/** Two panes for a tablet. The children are the left one, which takes `share` of the width. */
export function Panes({ share, right, children }: { share: number; right: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={[styles.left, { width: `${100 * share}%` }]}>{children}</View>
      <View style={layout.fill}>{right}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  left: { borderRightWidth: 1, borderColor: colors.divider },
}));
