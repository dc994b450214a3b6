export const LOGO_VIEW_SIZE = 96;
export const LOGO_CORNER_RADIUS = 28;
export const LOGO_BACKGROUND_COLOR = "#968ff8";

/** The bird, in paint order. `Logo` and the app icons are both drawn from it. */
export const LOGO_PATHS = [
  { name: "beak", fill: "#fbbf24", path: "M72 36l13 5-12 7z" },
  {
    name: "body",
    fill: "#0c0a20",
    path: "M50 20a25 25 0 0 1 0 52H14c8-6 11-14 11-26a25 25 0 0 1 25-26z",
  },
  {
    name: "wing",
    fill: "#c3c1ff",
    path: "M34 47h21c0 10-9 17-24 16 2-5 3-10 3-16z",
  },
  {
    name: "eye",
    fill: "#ffffff",
    path: "M57.5 38a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0-7 0z",
  },
] as const;
