/** The widest media that fits a 320-wide screen beside a sender's avatar. */
export const MEDIA_WIDTH = 240;
/** The space between a bubble's edge and its media. */
export const BUBBLE_INSET = 4;
/** Added to `BUBBLE_INSET` around text. */
export const TEXT_PADDING = {
  paddingHorizontal: 10,
  paddingVertical: 5,
} as const;
