import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { useServices } from "../services/useServices";
import { setCurrentPath } from "./presentNotification";

/** Opens the screen of a tapped notification, and dismisses the notification of an opened screen. */
export function useNotificationRouting(): void {
  const { pushGateway } = useServices();
  const path = usePathname();

  useEffect(
    () =>
      pushGateway.onOpen((notificationPath) =>
        router.navigate(notificationPath),
      ),
    [pushGateway],
  );

  useEffect(() => {
    setCurrentPath(path);
    void pushGateway.dismissNotification(path);
    return () => setCurrentPath(null);
  }, [path, pushGateway]);
}
