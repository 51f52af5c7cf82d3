import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { licences } from '../../generated/licences';
import { version } from '../../generated/version';
import { Caption } from '../../ui/Caption';
import { layout } from '../../ui/Frame';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Screen } from '../shared/Screen';

const FACTS = {
  'What is sent':
    'Requests to Bitstamp for public prices: a timeframe and a date, or a currency pair. Like any website, Bitstamp sees your internet address.',
  'What is not':
    'Your rules, results, tags and notes. They stay on this device unless you email or share a result, and are left out of its backups, so a new phone starts empty. There is no account, no exchange key, no analytics and no advertising, and the app has no way to place an order.',
  'Price source':
    'Bitstamp’s public BTC/USD candles, from August 2011 on, in UTC. Other exchanges’ prices differ a little, and so would their results. Hindcast is not connected with Bitstamp.',
};

const intro = (
  <View>
    <View style={layout.card}>
      <Text variant="heading">Hindcast</Text>
      <Text variant="small">Version {version}</Text>
      <Text variant="reading">A forecast, tested against the past. Free, with nothing to unlock.</Text>
    </View>
    {Object.entries(FACTS).map(([title, body]) => (
      <View key={title}>
        <Caption title={title} />
        <Text variant="reading" style={layout.inset}>
          {body}
        </Text>
      </View>
    ))}
    <Caption title="Licences" />
    <Divider bold />
  </View>
);

export function AboutScreen() {
  const [open, setOpen] = useState<(typeof licences)[number]>();
  return (
    <Screen title="About" pushed>
      <FlashList
        data={licences}
        ListHeaderComponent={intro}
        renderItem={({ item }) => (
          <Row quiet chevron title={item.name} detail={item.licence} onPress={() => setOpen(item)} />
        )}
      />
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(undefined)}>
          <Text variant="small" color="body" style={layout.inset}>
            {open.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
