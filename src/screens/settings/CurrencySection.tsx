import { useStore } from '@nanostores/react';
import { View } from 'react-native';

import { formatDateTime } from '../../format/dates';
import { CURRENCIES, CURRENCY_IDS } from '../../format/money';
import { formatNumber } from '../../format/numbers';
import { useApp } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { ChipGroup } from '../../ui/Chip';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

const OPTIONS = CURRENCY_IDS.map((value) => ({ value, label: value }));

export function CurrencySection() {
  const { settings } = useApp();
  const { currency, rates } = useStore(settings.$settings);
  const request = useStore(settings.$rateRequest);
  const rate = rates[currency];
  const conversion = rate
    ? `P/L is converted at ${CURRENCIES[currency].symbol}1 = $${formatNumber(rate.usdPerUnit, 4)}, the rate of ${formatDateTime(rate.time)}.`
    : request === 'loading'
      ? 'Getting the latest rate.'
      : 'P/L is shown in US dollars.';
  return (
    <>
      <Caption title="Display currency" />
      <View style={layout.inset}>
        <ChipGroup name="Display currency" options={OPTIONS} value={currency} onChange={settings.setCurrency} />
        <Text variant="small">{conversion} Prices, trade sizes and exported files stay in USD.</Text>
      </View>
      {request === 'failed' && (
        <Notice
          tone="warning"
          title={rate ? 'Using the last known rate' : 'Still showing USD'}
          message={`The price source did not give ${rate ? 'a newer' : 'a'} ${currency} rate. It may be busy, or you may be offline.`}
          actions={[{ label: 'Retry', run: settings.refreshRate }]}
          style={layout.card}
        />
      )}
    </>
  );
}
