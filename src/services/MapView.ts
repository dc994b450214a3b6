import type { ComponentType, ReactElement } from "react";

import type { Coordinates } from "./Geolocation";

interface MapMarker {
  id: string;
  coordinates: Coordinates;
  content: ReactElement;
}

export interface MapViewProps {
  /** The deltas are the smallest height and width to show, in degrees. */
  region: Coordinates & { latitudeDelta: number; longitudeDelta: number };
  markers: MapMarker[];
  colorScheme: "light" | "dark";
}

/** A map without gestures that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
