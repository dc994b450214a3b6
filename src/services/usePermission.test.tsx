import { act, renderHook } from "@testing-library/react-native";

import { createTestServices } from "../testing/createTestServices";
import { ServicesContext } from "./ServicesContext";
import { usePermission } from "./usePermission";

async function renderCameraPermission(status) {
  const services = createTestServices();
  services.permissions.setStatus("camera", status);
  const { result } = await renderHook(() => usePermission("camera"), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  return { services, result };
}

test("reports the status without prompting", async () => {
  const { result } = await renderCameraPermission("undetermined");

  expect(result.current.status).toBe("undetermined");
});

test("reports the result of a request", async () => {
  const { result } = await renderCameraPermission("undetermined");

  await act(() => result.current.requestPermission());

  expect(result.current.status).toBe("granted");
});

test("rechecks the status on return from the system settings", async () => {
  const { services, result } = await renderCameraPermission("denied");
  services.appLifecycle.setForeground(false);
  services.permissions.setStatus("camera", "granted");

  await act(() => services.appLifecycle.setForeground(true));

  expect(result.current.status).toBe("granted");
});
