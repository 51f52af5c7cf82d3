/** Makes a browser move a view without painting it again, as a phone does anyway. */
export const OWN_LAYER = { backfaceVisibility: 'hidden' } as const;
