import Svg, { Path, Rect } from "react-native-svg";

import {
  LOGO_BACKGROUND_COLOR,
  LOGO_CORNER_RADIUS,
  LOGO_PATHS,
  LOGO_VIEW_SIZE,
} from "./logoArtwork";

export function Logo({ size }: { size: number }) {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO_VIEW_SIZE} ${LOGO_VIEW_SIZE}`}
    >
      <Rect
        width={LOGO_VIEW_SIZE}
        height={LOGO_VIEW_SIZE}
        rx={LOGO_CORNER_RADIUS}
        fill={LOGO_BACKGROUND_COLOR}
      />
      {LOGO_PATHS.map(({ name, fill, path }) => (
        <Path key={name} d={path} fill={fill} />
      ))}
    </Svg>
  );
}
