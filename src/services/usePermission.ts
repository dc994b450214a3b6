import { useCallback, useEffect, useState } from "react";

import { subscribeToForeground } from "./AppLifecycle";
import type { PermissionName, PermissionStatus } from "./Permissions";
import { useServices } from "./useServices";

interface Permission {
  /** `undefined` until the first check completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** Tracks a permission. It is rechecked on foreground, since the user may return from the settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions, appLifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const checkPermission = () => void permissions.get(name).then(setStatus);
    checkPermission();
    return subscribeToForeground(appLifecycle, checkPermission);
  }, [appLifecycle, name, permissions]);

  const requestPermission = useCallback(async () => {
    const newStatus = await permissions.request(name);
    setStatus(newStatus);
    return newStatus;
  }, [name, permissions]);

  const openSettings = useCallback(
    () => void permissions.openSettings(),
    [permissions],
  );

  return { status, requestPermission, openSettings };
}
