import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { ComposerCard } from "../messages/composer/ComposerCard";
import { Screen } from "./Screen";
import { Text } from "./Text";
import { TabBarInsetContext } from "./useBottomInset";

const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };
const subject = <Text>Subject</Text>;

/** Adds up one padding over all ancestors of the subject. */
async function measurePadding(element, property) {
  await render(
    <SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>,
  );
  let padding = 0;
  for (let node = screen.getByText("Subject"); node; node = node.parent) {
    padding +=
      StyleSheet.flatten([node.props.style, node.props.contentContainerStyle])[
        property
      ] ?? 0;
  }
  return padding;
}

test("a header clears the status bar", async () => {
  expect(await measurePadding(<Screen header={subject} />, "paddingTop")).toBe(
    INSETS.top,
  );
});

test.each([
  { name: "a footer", element: <Screen footer={subject} /> },
  {
    name: "scrolling content",
    element: <Screen isScrollable>{subject}</Screen>,
  },
  { name: "the composer", element: <ComposerCard>{subject}</ComposerCard> },
])("$name clears the system's bottom bar", async ({ element }) => {
  expect(await measurePadding(element, "paddingBottom")).toBe(INSETS.bottom);
});

test("content in a tab clears the floating tab bar", async () => {
  const element = (
    <TabBarInsetContext value={120}>
      <Screen isScrollable>{subject}</Screen>
    </TabBarInsetContext>
  );

  expect(await measurePadding(element, "paddingBottom")).toBe(120);
});
