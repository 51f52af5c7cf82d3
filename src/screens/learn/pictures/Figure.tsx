import type { ReactNode } from 'react';

import { View } from 'react-native';

import { Badge } from '../../../ui/Badge';
import { Caption } from '../../../ui/Caption';
import { Text } from '../../../ui/Text';
import { GUTTER, makeStyles } from '../../../ui/theme';

/** A picture between hairlines. Every one says that it is not Bitcoin's history. */
export function Figure({ title, note, children }: { title: string; note?: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="figure" aria-label={title} style={styles.figure}>
      <Caption title={title}>
        <Badge label="Made-up prices" />
      </Caption>
      {children}
      {note !== undefined && (
        <Text variant="small" color="body" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  figure: {
    marginTop: 16,
    marginBottom: 4,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  note: { marginHorizontal: GUTTER, marginTop: 6 },
}));
