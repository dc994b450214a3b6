import type { Segment } from "../../src/ui/SegmentedControl";
import { type DevSettings, useDevSettingsStore } from "../devSettingsStore";
import { SegmentedSetting } from "./SegmentedSetting";

const SEGMENTS: Segment<DevSettings["networkType"]>[] = [
  { value: "device", label: "Device" },
  { value: "wifi", label: "Wi-Fi" },
  { value: "cellular", label: "Cellular" },
  { value: "none", label: "Offline" },
];

export function NetworkSection() {
  return (
    <SegmentedSetting
      title="Network"
      segments={SEGMENTS}
      value={useDevSettingsStore((state) => state.networkType)}
      onChange={(networkType) => useDevSettingsStore.setState({ networkType })}
    />
  );
}
