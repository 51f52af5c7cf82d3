// The elements and variables are those of src/export/chart.

export function element<Kind extends HTMLElement>(id: string): Kind {
  return document.getElementById(id) as Kind;
}

/** The value of a theme variable, such as a colour. */
export function token(name: string): string {
  return getComputedStyle(document.documentElement).getPropertyValue(`--${name}`).trim();
}

export function addChild(parent: HTMLElement, tag: string, className = ''): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement(tag), { className }));
}

/** Adds "label value" to a readout, and gives a function that sets the value. */
export function addReading(readout: HTMLElement, label: string, color = ''): (text: string) => void {
  const reading = addChild(readout, 'span');
  reading.style.color = color;
  reading.textContent = `${label} `;
  const value = addChild(reading, 'b');
  let longest = 0;
  return (text) => {
    // Figure spaces keep it from narrowing, or the readout would rewrap and jolt the chart as the crosshair moves.
    longest = Math.max(longest, text.length);
    value.textContent = text.padEnd(longest, '\u2007');
  };
}
