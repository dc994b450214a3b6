import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import Constants from "expo-constants";
import * as Location from "expo-location";
import pTimeout from "p-timeout";
import { Platform, View } from "react-native";
import MapView, { Marker } from "react-native-maps";

import { CameraQrScanner } from "./CameraQrScanner";
import { nativeGeolocation } from "./nativeGeolocation";
import { isMapAvailable, NativeMapView } from "./NativeMapView";

jest.mock("expo-camera", () => ({ CameraView: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));
jest.mock("p-timeout", () => jest.fn((promise) => promise));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Marker: jest.fn(),
}));

const coordinates = { latitude: 51.5, longitude: -0.12 };

afterEach(() => {
  jest.restoreAllMocks();
});

test("a recent position is used without requesting a new one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: coordinates,
  });

  expect(await nativeGeolocation.getCoordinates()).toEqual(coordinates);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a new position is requested at low accuracy and without a dialog", async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: coordinates,
  });

  expect(await nativeGeolocation.getCoordinates()).toEqual(coordinates);
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test("the position request has a timeout", async () => {
  pTimeout.mockRejectedValueOnce(new Error("timed out"));

  await expect(nativeGeolocation.getCoordinates()).rejects.toThrow("timed out");
});

test.each([
  ["ios", false, true],
  ["android", true, true],
  ["android", false, false],
])(
  "on %s with hasGoogleMapsApiKey=%s, isMapAvailable is %s",
  (platform, hasGoogleMapsApiKey, expected) => {
    jest.replaceProperty(Platform, "OS", platform);
    Constants.expoConfig.extra = { hasGoogleMapsApiKey };

    expect(isMapAvailable()).toBe(expected);
  },
);

test("the map shows the region and markers, and has no gestures", async () => {
  const region = { ...coordinates, latitudeDelta: 1, longitudeDelta: 1 };

  await render(
    <NativeMapView
      region={region}
      markers={[{ id: "gcpuv", coordinates, content: <View /> }]}
    />,
  );

  expect(MapView.mock.lastCall[0]).toMatchObject({
    region,
    scrollEnabled: false,
    zoomEnabled: false,
  });
  expect(Marker.mock.lastCall[0].coordinate).toEqual(coordinates);
});

test("the scanner reads only QR codes and reports their text", async () => {
  const onScan = jest.fn();
  await render(<CameraQrScanner onScan={onScan} onError={jest.fn()} />);
  const [cameraProps] = CameraView.mock.lastCall;

  cameraProps.onBarcodeScanned({ type: "qr", data: "linnet://c/news" });

  expect(cameraProps.barcodeScannerSettings.barcodeTypes).toEqual(["qr"]);
  expect(onScan).toHaveBeenCalledWith("linnet://c/news");
});
