import "./preview.css";

import { LogBox } from "react-native";

import { setLanguage } from "../../src/i18n/languageStore";
import { registerApp } from "../../src/shell/registerApp";
import { applyFakes } from "../fakes/applyFakes";
import { BrowserPreview } from "./BrowserPreview";
import { createBrowserServices } from "./createBrowserServices";

// Overlays register a handler for Android's back button, which a browser lacks.
LogBox.ignoreLogs(["BackHandler is not supported on web"]);

// The screenshot harness calls this to capture one state in several languages.
Object.assign(globalThis, { setLanguage });

registerApp(applyFakes(createBrowserServices()), BrowserPreview);
