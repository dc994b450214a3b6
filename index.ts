import { startCrashReporting } from "./src/crashReporting/startCrashReporting";
import { createNativeServices } from "./src/services/native/createNativeServices";
import { registerApp } from "./src/shell/registerApp";

void startCrashReporting();
registerApp(createNativeServices());
