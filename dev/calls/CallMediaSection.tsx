import type { Segment } from "../../src/ui/SegmentedControl";
import { type DevSettings, useDevSettingsStore } from "../devSettingsStore";
import { SegmentedSetting } from "../menu/SegmentedSetting";

const SEGMENTS: Segment<DevSettings["callMedia"]>[] = [
  { value: "automatic", label: "Automatic" },
  { value: "real", label: "Real" },
  { value: "fake", label: "Fake" },
];

export function CallMediaSection() {
  return (
    <SegmentedSetting
      title="Call media"
      segments={SEGMENTS}
      value={useDevSettingsStore((state) => state.callMedia)}
      onChange={(callMedia) => useDevSettingsStore.setState({ callMedia })}
    />
  );
}
