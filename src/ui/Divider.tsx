import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  return <PaperDivider style={[styles.divider, style]} />;
}

const styles = StyleSheet.create({ divider: { height: 1 } });
