import { setImmediate } from "node:timers/promises";

import { createTestServices } from "../../testing/createTestServices";
import { fakeServer } from "../../testing/fakeServer";
import { startTestSession } from "../../testing/startTestSession";
import { startLocationSharing } from "./locationSharing";

test.each([
  { nearbyVisible: true, permission: "granted", expectedEventCount: 2 },
  { nearbyVisible: true, permission: "denied", expectedEventCount: 0 },
  { nearbyVisible: false, permission: "granted", expectedEventCount: 0 },
])(
  "connecting and returning to the foreground send $expectedEventCount locations with nearbyVisible=$nearbyVisible and permission=$permission",
  async ({ nearbyVisible, permission, expectedEventCount }) => {
    const services = createTestServices();
    services.permissions.setStatus("location", permission);
    await startTestSession(services, { nearbyVisible });
    const stopSharing = startLocationSharing(services);

    fakeServer.connectClient();
    services.appLifecycle.setForeground(false);
    services.appLifecycle.setForeground(true);
    await setImmediate();
    stopSharing();

    expect(fakeServer.getEvents("presence:location")).toHaveLength(
      expectedEventCount,
    );
  },
);
