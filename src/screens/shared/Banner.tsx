import type { Run } from '../../storage/run';
import type { IconProps } from '../../ui/Icon';

import { faDatabase } from '@fortawesome/free-solid-svg-icons/faDatabase';
import { View } from 'react-native';

import { formatDateTime } from '../../format/dates';
import { layout } from '../../ui/Frame';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles } from '../../ui/theme';

/** A strip across the top of a screen that qualifies all that is under it. */
export function Banner({
  icon,
  message,
  isWarning,
}: {
  icon: IconProps['icon'];
  message: string;
  isWarning?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, isWarning && styles.warning]}>
      <Icon icon={icon} size={11} color={isWarning ? 'warning' : 'muted'} />
      <Text variant="small" color="body" style={layout.fill}>
        {message}
      </Text>
    </View>
  );
}

/**
 * Says that cached prices were used; `asOf` is when their last candle closed. With nothing to download, the app cannot
 * tell whether it was offline, so it says so then too.
 */
export function DataBanner({ pricesFrom, asOf }: { pricesFrom: Run['pricesFrom']; asOf: number }) {
  if (pricesFrom === 'source') return null;
  const isStale = pricesFrom === 'staleCache';
  const message = `Data as of ${formatDateTime(asOf)}${isStale ? '. Newer prices could not be loaded.' : ', from this device'}`;
  return <Banner icon={faDatabase} message={message} isWarning={isStale} />;
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.grid,
  },
  warning: { backgroundColor: colors.warningTint },
}));
