import "./preview.css";

import { LogBox } from "react-native";

import { registerApp } from "../../src/shell/registerApp";
import { applyFakes } from "../fakes/applyFakes";
import { BrowserPreview } from "./BrowserPreview";
import { createBrowserServices } from "./createBrowserServices";

// Overlays register a handler for Android's back button, which a browser lacks.
LogBox.ignoreLogs(["BackHandler is not supported on web"]);

registerApp(applyFakes(createBrowserServices()), BrowserPreview);
