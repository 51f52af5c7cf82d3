import { useStore } from '@nanostores/react';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { version } from '../../generated/version';
import { useApp } from '../../state/context';
import { Caption } from '../../ui/Caption';
import { ChipGroup } from '../../ui/Chip';
import { layout } from '../../ui/Frame';
import { Row } from '../../ui/Row';
import { DisclaimerSheet } from '../shared/DisclaimerSheet';
import { HealthNotice } from '../shared/HealthNotice';
import { useNavigator } from '../shared/routes';
import { Screen } from '../shared/Screen';
import { CacheSection } from './CacheSection';
import { CurrencySection } from './CurrencySection';

const APPEARANCES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Match device' },
] as const;

export function SettingsScreen() {
  const { settings } = useApp();
  const navigator = useNavigator();
  const { appearance } = useStore(settings.$settings);
  const health = useStore(settings.$health);
  const [isReading, setReading] = useState(false);
  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={layout.page}>
        <HealthNotice health={health} subject="Your settings" onRetry={settings.load} />
        <CurrencySection />
        <Caption title="Appearance" />
        <View style={layout.inset}>
          <ChipGroup name="Appearance" options={APPEARANCES} value={appearance} onChange={settings.setAppearance} />
        </View>
        <CacheSection />
        <Caption title="Hindcast" />
        <Divider bold />
        <Row
          title="Before use"
          detail="The four things to know about any result"
          chevron
          onPress={() => setReading(true)}
        />
        <Row
          title="About"
          detail={`Version ${version}, privacy, price source and licences`}
          chevron
          onPress={() => navigator.navigate('About')}
        />
      </ScrollView>
      {isReading && <DisclaimerSheet onClose={() => setReading(false)} />}
    </Screen>
  );
}
