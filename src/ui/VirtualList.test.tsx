import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { VirtualList } from "./VirtualList";

function NameList({ names }) {
  return (
    <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
  );
}

test("a layout event of a row that has been removed is ignored", async () => {
  await render(<NameList names={["Ana", "Kenji"]} />);
  const { onLayout } = screen.getByText("Kenji").parent.props;

  await screen.rerender(<NameList names={["Ana"]} />);

  const layout = { x: 0, y: 72, width: 390, height: 72 };
  expect(() => onLayout({ nativeEvent: { layout } })).not.toThrow();
});
