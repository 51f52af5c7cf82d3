import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Divider } from 'react-native-paper';

import { formatNumber } from '../../format/numbers';
import { useApp } from '../../state/context';
import { CACHE_LIMIT_BYTES } from '../../storage/candleCache';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Row } from '../../ui/Row';

const MEGABYTE = 1_000_000;

export function CacheSection() {
  const { cache, prompts } = useApp();
  const [bytes, setBytes] = useState<number>();
  const measure = useCallback(() => void prompts.attempt(cache.bytes().then(setBytes)), [cache, prompts]);
  useFocusEffect(measure);

  async function clear() {
    if (await prompts.attempt(cache.clear()))
      prompts.toast({ message: 'Price cache cleared. Your runs are untouched.' });
    measure();
  }

  const size = bytes
    ? `${formatNumber(Math.max(0.1, bytes / MEGABYTE), 1)} MB of ${CACHE_LIMIT_BYTES / MEGABYTE} MB`
    : 'Empty';
  return (
    <>
      <Caption title="Price cache" />
      <Divider bold />
      <Row
        title={bytes === undefined ? 'Measuring' : size}
        detail="Downloaded candles make repeat runs quick, and let them work offline."
        after={<Button label="Clear" name="Clear price cache" disabled={bytes === 0} onPress={clear} />}
      />
    </>
  );
}
