import { useLocalSearchParams } from "expo-router";

import { FindByPinScreen } from "../../src/discovery/pin/FindByPinScreen";

export default function FindByPinRoute() {
  const { pin = "" } = useLocalSearchParams();
  return <FindByPinScreen key={String(pin)} initialPin={String(pin)} />;
}
