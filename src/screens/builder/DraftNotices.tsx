import type { Draft } from '../../storage/preferences';

import { useStore } from '@nanostores/react';

import { originIn } from '../../engine/search/origin';
import { formatCount } from '../../format/numbers';
import { useApp } from '../../state/context';
import { layout } from '../../ui/Frame';
import { Notice } from '../../ui/Notice';
import { HealthNotice } from '../shared/HealthNotice';
import { InfoButton } from '../shared/Info';

export function DraftNotices({ draft }: { draft: Draft }) {
  const store = useApp().draft;
  const health = useStore(store.$health);
  const isUnsaved = useStore(store.$unsaved);
  const origin = originIn(draft.strategy, draft.origin);
  return (
    <>
      <HealthNotice health={health} subject="Your last rule" />
      {isUnsaved && health !== 'newer' && (
        <Notice
          tone="error"
          title="This rule could not be saved"
          message="You can still run it, but it will be gone when the app closes. The device may be out of space."
          style={layout.card}
        />
      )}
      {origin && (
        <Notice
          tone="warning"
          title="This rule has optimized values"
          message={`They were picked from ${formatCount(origin.tried, 'setting')}, so its results may be overfit.`}
          corner={<InfoButton topic="overfit" about="overfitting" />}
          style={layout.card}
        />
      )}
    </>
  );
}
