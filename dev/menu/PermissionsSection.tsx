import type {
  PermissionName,
  PermissionStatus,
} from "../../src/services/Permissions";
import type { Segment } from "../../src/ui/SegmentedControl";
import {
  type Override,
  setPermissionOverride,
  useDevSettingsStore,
} from "../devSettingsStore";
import { SegmentedSetting } from "./SegmentedSetting";

const PERMISSIONS: { name: PermissionName; title: string }[] = [
  { name: "microphone", title: "Microphone permission" },
  { name: "camera", title: "Camera permission" },
  { name: "contacts", title: "Contacts permission" },
  { name: "location", title: "Location permission" },
  { name: "notifications", title: "Notifications permission" },
];

const SEGMENTS: Segment<Override<PermissionStatus>>[] = [
  { value: "device", label: "Device" },
  { value: "undetermined", label: "Not asked" },
  { value: "denied", label: "Denied" },
];

export function PermissionsSection() {
  const overrides = useDevSettingsStore((state) => state.permissions);

  return PERMISSIONS.map(({ name, title }) => (
    <SegmentedSetting
      key={name}
      title={title}
      segments={SEGMENTS}
      value={overrides[name] ?? "device"}
      onChange={(override) => setPermissionOverride(name, override)}
    />
  ));
}
