import { Text, type TextProps } from "./Text";

interface SectionLabelProps {
  title: string;
  style?: TextProps["style"];
}

export function SectionLabel({ title, style }: SectionLabelProps) {
  return (
    <Text role="heading" variant="label" tone="muted" style={style}>
      {title}
    </Text>
  );
}
