import MarkdownIt from "markdown-it";
import { StyleSheet, Text, type TextStyle, View } from "react-native";
import Markdown, {
  type ASTNode,
  AstRenderer,
  type RenderRules,
} from "react-native-markdown-display";

import { font, space } from "@/theme/tokens";

import { ThemedText } from "../basics/ThemedText";

// Links, images and raw HTML stay disabled, so nothing in a body can load from the network.
const markdownParser = new MarkdownIt("zero").enable([
  "heading",
  "list",
  "emphasis",
  "escape",
  "newline",
]);

function getFontFamily(parents: ASTNode[]): string {
  const isBold = parents.some(({ type }) => type === "strong" || type.startsWith("heading"));
  const isItalic = parents.some(({ type }) => type === "em");
  if (isItalic) return isBold ? font.boldItalic : font.italic;
  return isBold ? font.bold : font.regular;
}

function createRenderer(variant: "body" | "detail"): AstRenderer {
  const isPreview = variant === "detail";
  const renderInline: RenderRules[string] = (node, children) => (
    <Text key={node.index}>{children}</Text>
  );
  const renderBlock: RenderRules[string] = (node, children) => (
    <View key={node.index}>{children}</View>
  );

  const rules: RenderRules = {
    body: (_node, children) => <View style={!isPreview && styles.spacedBlocks}>{children}</View>,
    paragraph: renderBlock,
    heading1: renderBlock,
    heading2: renderBlock,
    bullet_list: renderBlock,
    strong: renderInline,
    em: renderInline,
    list_item: (node, children) => (
      <View key={node.index} style={styles.listItem}>
        <ThemedText aria-hidden variant={variant}>
          {"•"}
        </ThemedText>
        <View style={styles.listContent}>{children}</View>
      </View>
    ),
    textgroup: (node, children, [block]) => {
      const headingStyle = isPreview ? undefined : HEADING_STYLES[block?.type ?? ""];
      return (
        <ThemedText
          key={node.index}
          role={headingStyle && "heading"}
          selectable={!isPreview}
          style={headingStyle}
          variant={variant}
        >
          {children}
        </ThemedText>
      );
    },
    text: (node, _children, parents) => (
      <Text key={node.index} style={{ fontFamily: getFontFamily(parents) }}>
        {node.content}
      </Text>
    ),
    hardbreak: () => "\n",
  };
  return new AstRenderer(rules, {});
}

const RENDERERS = { full: createRenderer("body"), preview: createRenderer("detail") };

type FormattedTextProps = { markdown: string; variant: keyof typeof RENDERERS };

/** Draws the output of `toMarkdown`. */
export function FormattedText({ markdown, variant }: FormattedTextProps) {
  return (
    <Markdown markdownit={markdownParser} renderer={RENDERERS[variant]}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  spacedBlocks: { gap: space.sm },
  listItem: { flexDirection: "row", gap: 6 },
  listContent: { flex: 1 },
});

const HEADING_STYLES: Record<string, TextStyle> = {
  heading1: { fontSize: 24, lineHeight: 31 },
  heading2: { fontSize: 19, lineHeight: 26 },
};
