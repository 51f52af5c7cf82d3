import type { Theme } from '../../format/palette';

/** The app's look as a style sheet. The page's script reads its colours from the same variables. */
export function pageStyles({ isDark, colors, series }: Theme): string {
  const variables = [...Object.entries(colors), ...series.map((color, index) => [`series${index}`, color])];
  return `
:root { color-scheme: ${isDark ? 'dark' : 'light'}; --seriesCount: ${series.length}; ${variables.map(([name, color]) => `--${name}: ${color};`).join(' ')} }
* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
body { background: var(--background); color: var(--body); font: 14px/20px Inter, system-ui, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
main { max-width: 1200px; margin: 0 auto; }
main > * { padding: 16px; }
main > * + * { border-top: 1px solid var(--divider); }
h1, b, dd, button { color: var(--strong); font-weight: 600; }
h1 { font-size: 20px; line-height: 26px; margin: 2px 0; }
h2 { color: var(--muted); font-size: 11px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
.small, dt { color: var(--muted); font-size: 12px; line-height: 17px; }
.accent { color: var(--accent); }
.loss { color: var(--loss); }
.buy { color: var(--buy); fill: var(--buy); }
.sell { color: var(--sell); fill: var(--sell); }
.close { fill: none; stroke: var(--strong); stroke-linejoin: round; vector-effect: non-scaling-stroke; }

dl { display: grid; grid-template-columns: repeat(3, auto); gap: 10px 12px; align-items: end; }
dd { font-size: 16px; line-height: 24px; }
.hero { grid-column: 1 / -1; }
.hero dd { font-size: 32px; line-height: 40px; }
.warning { margin-top: 16px; padding: 11px 12px; border-left: 3px solid var(--warning); border-radius: 6px; background: var(--warningTint); }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(240px, 1fr)); gap: 12px 24px; }
footer .columns { margin-top: 12px; }
.side { padding-left: 12px; border-left: 3px solid; }
.side h2 { color: inherit; }

button { min-width: 44px; min-height: 44px; padding: 0 9px; border: 1px solid var(--pressed); border-radius: 6px; background: none; font-family: inherit; font-size: 12px; cursor: pointer; }
button:active { background: var(--pressed); }
button:disabled { opacity: 0.4; cursor: default; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
.tools, .tools > div { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px 4px; }
.tools { margin-bottom: 10px; }
.tools p { flex: 1 1 240px; }

#panes { touch-action: pan-y; -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; cursor: crosshair; }
.readout { display: flex; flex-wrap: wrap; align-content: start; column-gap: 12px; font-size: 12px; line-height: 18px; color: var(--muted); }
.readout span { white-space: nowrap; }
.readout b { font-weight: 400; }
.pane ~ .pane { padding-top: 6px; border-top: 1px solid var(--divider); }
#panes .u-cursor-x, #panes .u-cursor-y { border-color: var(--muted); }
#trade { min-height: 60px; padding-bottom: 6px; font-size: 12px; line-height: 18px; }

@media (min-width: 700px) {
  main > * { padding: 20px 24px; }
  #trade { min-height: 42px; }
}
@media (min-width: 900px) {
  dl { grid-template-columns: 1fr repeat(6, auto); column-gap: 36px; }
  .hero { grid-column: auto; }
}
@media (hover: hover) {
  button:hover:enabled { background: var(--field); }
}
`;
}
