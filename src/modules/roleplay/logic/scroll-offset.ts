/** A banner that lacks only its bottom padding counts as fully visible. */
const BANNER_PADDING_HEIGHT = 24;

export interface ConversationLayout {
  viewportHeight: number;
  contentHeight: number;
  anchorOffset: number;
  /** The latest safety banner. One that has closed lies above the anchor and has no effect. */
  banner: { y: number; height: number };
  /** The task card, with its margins. It is the last part of the content. */
  taskHeight: number;
}

/** The least offset that shows the end of a region, or its top if the region does not fit. */
function calculateRevealOffset(region: { y: number; height: number }, viewportHeight: number) {
  return Math.min(region.y, region.y + region.height - viewportHeight);
}

/** The anchor's offset, or as much more as the banner and, on request, the task card need. */
export function calculateScrollOffset(
  { viewportHeight, contentHeight, anchorOffset, banner, taskHeight }: ConversationLayout,
  revealsTask: boolean,
): number {
  const task = { y: contentHeight - taskHeight, height: taskHeight };
  const regions = revealsTask ? [banner, task] : [banner];
  const offsets = regions.map((region) => calculateRevealOffset(region, viewportHeight));
  return Math.max(0, anchorOffset, ...offsets);
}

export function calculateBannerEndOffset({ banner, viewportHeight }: ConversationLayout): number {
  return banner.y + banner.height - viewportHeight;
}

export function isBannerEndBelowViewport(layout: ConversationLayout, scrollOffset: number) {
  return calculateBannerEndOffset(layout) - scrollOffset > BANNER_PADDING_HEIGHT;
}
