import type { ComponentProps } from 'react';

import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faMagnifyingGlassMinus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassMinus';
import { faMagnifyingGlassPlus } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlassPlus';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, formatNumber } from '../../format/numbers';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { RADIUS, TOUCH_SIZE } from '../../ui/theme';
import { Touch } from '../../ui/Touch';
import { ONE_LINE, useTextRoom } from './measures';

interface TradeStepperProps {
  count: number;
  previous?: number;
  current?: number;
  next?: number;
  onShow(trade: number): void;
  onOpen(trade: number): void;
}

/** Walks from trade to trade. The name of the one that is shown opens it. */
export const TradeStepper = memo(function TradeStepper({
  count,
  previous,
  current,
  next,
  onShow,
  onOpen,
}: TradeStepperProps) {
  const leadingTo = (trade?: number) => ({
    disabled: trade === undefined,
    onPress: () => trade !== undefined && onShow(trade),
  });
  return (
    <View style={[layout.row, layout.fill]}>
      <IconButton label="Previous trade" icon={faChevronLeft} size={13} color="body" {...leadingTo(previous)} />
      {current === undefined ? (
        <View style={styles.name}>
          <Text variant="small" align="center" {...ONE_LINE}>
            {count > 0 ? formatCount(count, 'trade') : 'No trades'}
          </Text>
        </View>
      ) : (
        <Touch
          aria-label={`Open trade ${formatNumber(current + 1)}`}
          onPress={() => onOpen(current)}
          style={styles.name}
        >
          <Text variant="small" color="accent" weight="medium" align="center" {...ONE_LINE}>
            Trade {formatNumber(current + 1)}
          </Text>
        </Touch>
      )}
      <IconButton label="Next trade" icon={faChevronRight} size={13} color="body" {...leadingTo(next)} />
    </View>
  );
});

interface ZoomButtonsProps {
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom(factor: number): void;
}

/** For a mouse, and for anyone who cannot pinch. */
export const ZoomButtons = memo(function ZoomButtons({ canZoomIn, canZoomOut, onZoom }: ZoomButtonsProps) {
  return (
    <>
      <IconButton
        label="Zoom out"
        icon={faMagnifyingGlassMinus}
        size={15}
        disabled={!canZoomOut}
        onPress={() => onZoom(1 / 2)}
      />
      <IconButton
        label="Zoom in"
        icon={faMagnifyingGlassPlus}
        size={15}
        disabled={!canZoomIn}
        onPress={() => onZoom(2)}
      />
    </>
  );
});

/** A chip in the column of the value axis. */
export const AxisChip = memo(function AxisChip(props: ComponentProps<typeof Chip>) {
  return (
    <View style={[styles.axisChip, { width: useTextRoom().axisWidth }]}>
      <Chip {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  name: { width: 84, flexShrink: 1, height: TOUCH_SIZE, justifyContent: 'center', borderRadius: RADIUS.field },
  axisChip: { alignItems: 'center' },
});
