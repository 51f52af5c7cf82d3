import type { Clash } from '../../optimizer/clashes';
import type { SetupCard } from '../../optimizer/setup';

import { View } from 'react-native';

import { CONDITIONS } from '../../engine/conditions';
import { formatList } from '../../format/text';
import { useApp } from '../../state/context';
import { layout } from '../../ui/Frame';
import { Text } from '../../ui/Text';
import { GUTTER, makeStyles, RADIUS } from '../../ui/theme';
import { InfoButton } from '../shared/Info';
import { CheckRow } from './CheckRow';
import { RangeField } from './RangeField';

/** The ranges of one row of the rule. */
export function RangeCard({ card: { row, link, fields }, clashes }: { card: SetupCard; clashes: readonly Clash[] }) {
  const styles = useStyles();
  const { setLink } = useApp().optimizer;
  const { label, params } = CONDITIONS[row.type];
  const messagesOf = (id: string) => clashes.filter(({ rowId }) => rowId === id).map(({ message }) => message);
  const saidAbove = link?.isOn ? messagesOf(link.buy.id) : [];
  const own = clashes.filter(({ rowId, message }) => rowId === row.id && !saidAbove.includes(message));
  return (
    <View role="group" aria-label={label} style={[styles.card, styles[row.side]]}>
      <View style={layout.row}>
        <Text variant="label" style={[layout.fill, styles.inset]}>
          {label}
        </Text>
        <InfoButton topic={row.type} about={label} />
      </View>
      {link && (
        <CheckRow
          label={`Move with ${CONDITIONS[link.buy.type].label}`}
          name={`Move ${label} with ${CONDITIONS[link.buy.type].label}`}
          detail={`A range for ${formatList(link.names.map((name) => params[name].label))} on the buy side also applies here.`}
          isChecked={link.isOn}
          onChange={(isOn) => setLink(link.slot, isOn)}
        />
      )}
      {fields.map((field) => (
        <RangeField key={field.slot} field={field} />
      ))}
      {own.map(({ message, isTotal }) => (
        <Text
          key={message}
          role="alert"
          variant="small"
          color={isTotal ? 'loss' : 'warning'}
          style={[styles.inset, styles.clash]}
        >
          {message} {isTotal ? 'No combination meets that.' : 'Combinations that break this are counted, but skipped.'}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    marginHorizontal: GUTTER,
    paddingBottom: 6,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: colors.divider,
    borderRadius: RADIUS.field,
  },
  buy: { borderLeftColor: colors.buy },
  sell: { borderLeftColor: colors.sell },
  inset: { paddingHorizontal: 12 },
  clash: { paddingVertical: 3 },
}));
