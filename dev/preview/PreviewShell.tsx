import type { ReactNode } from 'react';
import type { SwitchName } from './switches';

import { useStore } from '@nanostores/react';

import { $switches, setSwitch, SWITCHES } from './switches';

/** The page around the app: a strip of switches in a narrow window, a panel beside a device frame in a wide one. */
export function PreviewShell({ children }: { children: ReactNode }) {
  const positions = useStore($switches);
  return (
    <>
      <aside className="controls" aria-label="Preview controls">
        <div className="intro">
          <h1>Hindcast preview</h1>
          <p>The phone app’s own screens, running in a browser.</p>
          <p>
            {positions.prices === 'live'
              ? 'Prices come from Bitstamp’s public candles.'
              : 'Prices are made-up samples, so results say nothing about real Bitcoin.'}
          </p>
        </div>
        {(Object.keys(SWITCHES) as SwitchName[]).map((name) => (
          <label key={name} className={`switch-${name}`}>
            <span>{SWITCHES[name].label}</span>
            <select
              aria-label={SWITCHES[name].label}
              value={positions[name]}
              onChange={(event) => setSwitch(name, event.target.value)}
            >
              {Object.entries(SWITCHES[name].options).map(([value, label]) => (
                <option key={value} value={value}>
                  {label}
                </option>
              ))}
            </select>
          </label>
        ))}
      </aside>
      <main className={`device ${positions.device}`}>{children}</main>
    </>
  );
}
