import { loadContacts } from "../../src/contacts/contactStore";
import { useServices } from "../../src/services/useServices";
import type { Segment } from "../../src/ui/SegmentedControl";
import { fakeAddressBook } from "../browser/fakeAddressBook";
import { type DevSettings, useDevSettingsStore } from "../devSettingsStore";
import { SegmentedSetting } from "./SegmentedSetting";

const SEGMENTS: Segment<DevSettings["addressBook"]>[] = [
  { value: "demo", label: "Demo" },
  { value: "empty", label: "Empty" },
  { value: "busy", label: "Busy" },
  { value: "unreadable", label: "Error" },
];

export function AddressBookSection() {
  const services = useServices();
  const value = useDevSettingsStore((state) => state.addressBook);

  function setAddressBook(addressBook: DevSettings["addressBook"]) {
    useDevSettingsStore.setState({ addressBook });
    void loadContacts(services);
  }

  if (services.addressBook !== fakeAddressBook) {
    return null;
  }
  return (
    <SegmentedSetting
      title="Address book"
      segments={SEGMENTS}
      value={value}
      onChange={setAddressBook}
    />
  );
}
