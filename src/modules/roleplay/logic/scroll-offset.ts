export interface ConversationLayout {
  viewportHeight: number;
  anchorOffset: number;
  /** The latest safety banner. One that has closed lies above the anchor and has no effect. */
  banner: { y: number; height: number };
}

/** The anchor's offset, or as much more as the banner needs without losing its top. */
export function calculateScrollOffset({
  viewportHeight,
  anchorOffset,
  banner,
}: ConversationLayout): number {
  const bannerOffset = Math.min(banner.y, banner.y + banner.height - viewportHeight);
  return Math.max(0, anchorOffset, bannerOffset);
}
