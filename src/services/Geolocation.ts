export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Geolocation {
  /** Whether location services are on for the whole device. */
  isEnabled(): Promise<boolean>;
  /** An approximate position. Rejects when the device finds none in time. */
  getCoordinates(): Promise<Coordinates>;
}
