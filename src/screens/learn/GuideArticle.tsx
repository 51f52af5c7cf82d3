import type { ReactElement } from 'react';
import type { PictureId } from '../../learn/articles/guides';
import type { GuideId } from '../../learn/glossary/entry';

import { GUIDES } from '../../learn/articles/guides';
import { CandlePicture } from './pictures/CandlePicture';
import { DrawdownPicture } from './pictures/DrawdownPicture';
import { HeadlinePicture } from './pictures/HeadlinePicture';
import { LuckySearchPicture } from './pictures/LuckySearchPicture';
import { SlicesPicture } from './pictures/SlicesPicture';
import { StoppedTradePicture } from './pictures/StoppedTradePicture';
import { Paragraph, Points, Section } from './Prose';

const PICTURES: Record<PictureId, ReactElement> = {
  candle: <CandlePicture />,
  stoppedTrade: <StoppedTradePicture />,
  headline: <HeadlinePicture />,
  drawdown: <DrawdownPicture />,
  luckySearch: <LuckySearchPicture />,
  slices: <SlicesPicture />,
};

export function GuideArticle({ id }: { id: GuideId }) {
  return GUIDES[id].sections.map(({ heading, text, picture, points }) => (
    <Section key={heading} heading={heading}>
      {text !== undefined && <Paragraph text={text} />}
      {picture && PICTURES[picture]}
      {points && <Points points={points} />}
    </Section>
  ));
}
