import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, G, Path, Pattern, Rect } from "react-native-svg";

import type { MapViewProps } from "../../src/services/MapView";
import { useTheme } from "../../src/ui/theme/useTheme";

const STREETS = "M0 0H64M0 22H64M26 40H64M0 0V58M26 0V58M46 0V22";
const PARKS =
  "M52 44q30-18 56 2t-8 38-52-4 4-36ZM262 196q34-12 54 10t-14 38-52-10 12-38ZM250 22q22-8 32 8t-10 24-30-8 8-24ZM30 206q24-14 44 4t-6 30-42-6 4-28Z";
const RIVER =
  "M-10 168C40 128 70 190 118 166S150 92 204 108s46 58 86 36 40-52 84-34";
const ROADS =
  "M-10 96C80 112 130 84 196 72S300 78 372 52M140-10c-6 80 30 130 14 190s-20 60-16 96M226-10c-20 70 20 120 8 180s-30 70-26 104M-10 232c90-40 200-10 250-44s90-20 132-8";

/** Places the markers to scale on a drawing of an imaginary city. */
export function FakeMapView({ region, markers }: MapViewProps) {
  const { colors } = useTheme();
  const [size, setSize] = useState(0);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height))
      }
      style={styles.map}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 264"
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>
          <Pattern
            id="streets"
            width={64}
            height={58}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(-14)"
          >
            <Path d={STREETS} stroke={colors.border} fill="none" />
          </Pattern>
        </Defs>
        <Rect width={360} height={264} fill={colors.surface} />
        <Rect width={360} height={264} fill="url(#streets)" />
        <Path d={PARKS} fill={colors.success.soft} />
        <G fill="none" strokeLinecap="round">
          <Path d={RIVER} stroke={colors.paid.soft} strokeWidth={14} />
          <Path d={ROADS} stroke={colors.border} strokeWidth={3} />
        </G>
      </Svg>
      {markers.map(({ id, coordinates: { latitude, longitude }, content }) => {
        const translateX =
          (size * (longitude - region.longitude)) / region.longitudeDelta;
        const translateY =
          (size * (region.latitude - latitude)) / region.latitudeDelta;
        return (
          <View
            key={id}
            style={[
              styles.marker,
              { transform: [{ translateX }, { translateY }] },
            ]}
          >
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: "center", justifyContent: "center" },
  marker: { position: "absolute" },
});
