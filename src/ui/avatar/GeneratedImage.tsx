import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export function GeneratedImage({ uri }: { uri: string }) {
  return <Image source={{ uri }} cachePolicy="memory" style={styles.image} />;
}

const styles = StyleSheet.create({ image: { flex: 1 } });
