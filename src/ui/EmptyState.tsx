import type { IconProps } from './Icon';

import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, RADIUS } from './theme';

interface EmptyStateProps {
  icon: IconProps['icon'];
  title: string;
  message?: string;
  action?: { label: string; run(): void };
}

/** Fills the place of something that is absent or failed, and says what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.tile}>
        <Icon icon={icon} size={20} />
      </View>
      <Text variant="title" align="center" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text align="center" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.run} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 28, gap: 6 },
  tile: { padding: 14, borderRadius: RADIUS.sheet, backgroundColor: colors.field, marginBottom: 8 },
  words: { maxWidth: 320 },
  action: { marginTop: 10 },
}));
