import { type ComponentProps, useMemo } from "react";
import { StyleSheet } from "react-native";

import { isolateLeftToRight } from "../../i18n/direction";
import { getDeviceRegion } from "../../phone/countries";
import { useServices } from "../../services/useServices";
import { TextSpan } from "../../ui/TextSpan";
import { UserText } from "../../ui/UserText";
import { openWebLink, showPhoneActions } from "./linkActions";
import { parseTextSegments, type TextSegment } from "./parseTextSegments";

type LinkedTextProps = ComponentProps<typeof UserText> & {
  /** Cuts the text at this UTF-16 offset. A link that is cut keeps its whole target. */
  visibleLength?: number;
  /** A link takes the touch from its container, whose long-press handler belongs here. */
  onLinkLongPress?: () => void;
};

/** User text with tappable links and phone numbers, and highlighted mentions. `children` follow it inline. */
export function LinkedText({
  text,
  visibleLength = text.length,
  onLinkLongPress,
  children,
  ...textProps
}: LinkedTextProps) {
  const { serverUrl } = useServices();
  const segments = useMemo(
    () => parseTextSegments(text, getDeviceRegion()),
    [text],
  );

  function renderSegment({ type, start, end, target }: TextSegment) {
    const content = text.slice(start, Math.min(end, visibleLength));
    switch (type) {
      case "plain":
        return (
          <TextSpan key={start} tone={textProps.tone}>
            {content}
          </TextSpan>
        );
      case "mention":
        return (
          <TextSpan key={start} tone="accent">
            {isolateLeftToRight(content)}
          </TextSpan>
        );
      case "phone":
        return (
          <TextSpan
            key={start}
            role="link"
            tone="accent"
            onPress={() => showPhoneActions(target)}
            onLongPress={onLinkLongPress}
          >
            {isolateLeftToRight(content)}
          </TextSpan>
        );
      case "link":
        return (
          <TextSpan
            key={start}
            role="link"
            tone="accent"
            style={styles.link}
            onPress={() => openWebLink(target, serverUrl)}
            onLongPress={onLinkLongPress}
          >
            {isolateLeftToRight(content)}
          </TextSpan>
        );
    }
  }

  return (
    <UserText text={text} align="content" {...textProps}>
      {segments.filter(({ start }) => start < visibleLength).map(renderSegment)}
      {visibleLength < text.length && "…"}
      {children}
    </UserText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
