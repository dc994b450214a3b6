export { RenderErrorScreen as ErrorBoundary } from "../src/shell/RenderErrorScreen";
export { RootLayout as default } from "../src/shell/RootLayout";
