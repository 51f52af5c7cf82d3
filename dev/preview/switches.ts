import { map } from 'nanostores';

import { FAULTS } from '../fakePriceSource';

/** The preview's switches and their options, the default first. They live in the address, so a reload keeps them. */
export const SWITCHES = {
  prices: { label: 'Prices', options: { sample: 'Sample prices', live: 'Live Bitstamp prices' } },
  source: { label: 'Price source', options: FAULTS },
  disk: { label: 'Disk', options: { free: 'Disk free', full: 'Disk full' } },
  mail: { label: 'Mail', options: { account: 'Mail account', none: 'No mail account' } },
  device: { label: 'Device', options: { phone: 'Phone', small: 'Small phone', tablet: 'Tablet' } },
};

export type SwitchName = keyof typeof SWITCHES;

type Positions = { [Name in SwitchName]: keyof (typeof SWITCHES)[Name]['options'] };

function readAddress(): Positions {
  const query = new URLSearchParams(location.search);
  const positions = Object.entries(SWITCHES).map(([name, { options }]) => {
    const known = Object.keys(options);
    return [name, known.find((option) => option === query.get(name)) ?? known[0]];
  });
  return Object.fromEntries(positions);
}

export const $switches = map(readAddress());

export function setSwitch(name: SwitchName, position: string): void {
  const address = new URL(location.href);
  address.searchParams.set(name, position);
  history.replaceState(null, '', address);
  // Sample and live prices have separate storage, so the app starts afresh on the other one.
  if (name === 'prices') location.reload();
  else $switches.set(readAddress());
}
