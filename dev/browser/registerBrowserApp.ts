import "./preview.css";

import { LogBox } from "react-native";

import { setLanguage } from "../../src/i18n/languageStore";
import { registerApp } from "../../src/shell/registerApp";
import { applyFakes } from "../fakes/applyFakes";
import { BrowserPreview } from "./BrowserPreview";
import { createBrowserServices } from "./createBrowserServices";
import { emulateFontScale } from "./emulateFontScale";

// Overlays register a handler for Android's back button, which a browser lacks.
LogBox.ignoreLogs(["BackHandler is not supported on web"]);

// The screenshot harness calls these to capture one state in several languages and text sizes.
Object.assign(globalThis, { emulateFontScale, setLanguage });

registerApp(applyFakes(createBrowserServices()), BrowserPreview);
