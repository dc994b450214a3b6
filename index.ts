import { createNativeServices } from "./src/services/native/createNativeServices";
import { registerApp } from "./src/shell/registerApp";

registerApp(createNativeServices());
