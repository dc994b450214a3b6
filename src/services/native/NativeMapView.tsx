import Constants from "expo-constants";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker } from "react-native-maps";

import type { MapViewProps } from "../MapView";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** On Android, mounting a map without an API key crashes the app. */
export function isMapAvailable(): boolean {
  return (
    Platform.OS !== "android" ||
    Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true
  );
}

export function NativeMapView({ region, markers, colorScheme }: MapViewProps) {
  return (
    <MapView
      region={region}
      userInterfaceStyle={colorScheme}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      style={StyleSheet.absoluteFill}
    >
      {markers.map(({ id, coordinates, content }) => (
        <Marker key={id} coordinate={coordinates} anchor={CENTER_ANCHOR}>
          {content}
        </Marker>
      ))}
    </MapView>
  );
}
