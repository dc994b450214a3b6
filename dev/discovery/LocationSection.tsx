import { useServices } from "../../src/services/useServices";
import type { Segment } from "../../src/ui/SegmentedControl";
import { type DevSettings, useDevSettingsStore } from "../devSettingsStore";
import { SegmentedSetting } from "../menu/SegmentedSetting";
import { fakeGeolocation } from "./fakeGeolocation";

const SEGMENTS: Segment<DevSettings["location"]>[] = [
  { value: "london", label: "London" },
  { value: "suva", label: "Suva" },
  { value: "off", label: "Services off" },
];

export function LocationSection() {
  const { geolocation } = useServices();
  const value = useDevSettingsStore((state) => state.location);

  if (geolocation !== fakeGeolocation) {
    return null;
  }
  return (
    <SegmentedSetting
      title="Position"
      segments={SEGMENTS}
      value={value}
      onChange={(location) => useDevSettingsStore.setState({ location })}
    />
  );
}
