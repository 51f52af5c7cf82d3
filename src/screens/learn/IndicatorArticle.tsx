import type { IndicatorId } from '../../engine/indicators';

import { useMemo } from 'react';

import { formatChain } from '../../format/rule';
import { INDICATOR_PAGES } from '../../learn/articles';
import { exampleTrades } from '../../learn/examples/exampleTrades';
import { GLOSSARY } from '../../learn/glossary';
import { Example } from './Example';
import { TradePicture } from './pictures/TradePicture';
import { Paragraph, Points, Section } from './Prose';

export function IndicatorArticle({ id }: { id: IndicatorId }) {
  const { body, example } = GLOSSARY[id];
  const { reading, computing, misleads, markets, rule } = INDICATOR_PAGES[id];
  const { best, worst } = useMemo(() => exampleTrades(rule), [rule]);
  return (
    <>
      <Section heading="What it measures">
        <Paragraph text={body} />
        <TradePicture rule={rule} trade={best} />
      </Section>
      <Section heading="How to read it">
        <Points points={reading} />
      </Section>
      <Section heading="How it is computed here">
        <Points mark="number" points={computing} />
        <Example text={example} />
      </Section>
      <Section heading="Where it misleads">
        <Points mark="warning" points={misleads} />
        <TradePicture rule={rule} trade={worst} />
      </Section>
      <Section heading="In other markets">
        {Object.entries(markets).map(([name, text]) => (
          <Paragraph key={name} lead={`${name}.`} text={text} />
        ))}
      </Section>
      <Section heading="A rule to try">
        <Paragraph text="The charts above trade this textbook rule, on prices made to swing clearly. They say nothing of what it would earn." />
        <Paragraph lead="Buy:" text={formatChain(rule.buy)} />
        <Paragraph lead="Sell:" text={formatChain(rule.sell)} />
      </Section>
    </>
  );
}
