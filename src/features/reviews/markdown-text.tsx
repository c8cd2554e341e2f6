import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Markdown, {
  type ASTNode,
  AstRenderer,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { Text } from '@/components/ui/text';
import { FONT_FAMILIES, TEXT_STYLES, type TextVariant } from '@/constants/tokens';
import { hasExcessiveMarkup } from '@/domain/markdown-blocks';

import { markdownParser } from './markdown-parser';

const CJK_RUN_PATTERN = /([\u2E80-\u9FFF\uAC00-\uD7AF\uFF00-\uFFEF]+)/;

const HEADING_VARIANTS: Record<string, TextVariant> = {
  heading1: 'headline',
  heading2: 'heading',
  heading3: 'subheading',
  heading4: 'subheading',
  heading5: 'subheading',
  heading6: 'subheading',
};

function hasAncestor(ancestors: ASTNode[], type: string): boolean {
  return ancestors.some((ancestor) => ancestor.type === type);
}

function getTextVariant(ancestors: ASTNode[]): TextVariant {
  return ancestors.map(({ type }) => HEADING_VARIANTS[type]).find(Boolean) ?? 'prose';
}

/** Each face is a family of its own. No bold italic is bundled, so bold takes precedence. */
function getFontFamily(ancestors: ASTNode[]): string {
  if (getTextVariant(ancestors) !== 'prose') {
    return hasAncestor(ancestors, 'em') ? FONT_FAMILIES.serifItalic : FONT_FAMILIES.display;
  }
  if (hasAncestor(ancestors, 'strong')) return FONT_FAMILIES.serifBold;
  // Emphasis inside a quotation, which is italic, is set upright.
  const isItalic = hasAncestor(ancestors, 'em') !== hasAncestor(ancestors, 'blockquote');
  return isItalic ? FONT_FAMILIES.serifItalic : FONT_FAMILIES.serif;
}

/** The bundled bold face has no CJK glyphs, and the system's fallback face needs a weight. */
function renderBoldContent(content: string, variant: TextVariant): ReactNode[] {
  // `split` puts each captured run at an odd index.
  return content.split(CJK_RUN_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant={variant} style={{ fontWeight: 'bold' }}>
        {part}
      </Text>
    ),
  );
}

const renderText: RenderFunction = ({ key, content }, _children, ancestors) => {
  const variant = getTextVariant(ancestors);
  return (
    <Text
      key={key}
      variant={variant}
      style={[
        { fontFamily: getFontFamily(ancestors) },
        hasAncestor(ancestors, 's') && { textDecorationLine: 'line-through' },
      ]}
    >
      {hasAncestor(ancestors, 'strong') ? renderBoldContent(content, variant) : content}
    </Text>
  );
};

const renderCode: RenderFunction = ({ key, content }, _children, ancestors) => {
  const variant = getTextVariant(ancestors);
  // The monospaced face looks larger than the serif at the same size.
  const fontSize = TEXT_STYLES[variant].fontSize - 2;
  return (
    <Text key={key} variant={variant} style={{ fontFamily: FONT_FAMILIES.mono, fontSize }}>
      {content}
    </Text>
  );
};

const renderListItem: RenderFunction = ({ key, index }, children, [list]) => {
  const itemNumber = Number(list?.attributes.start ?? 1) + index;
  return (
    <View key={key} className="flex-row gap-1.5">
      <Text variant="prose" color="accent" className="min-w-4">
        {list?.type === 'ordered_list' ? `${itemNumber}.` : '•'}
      </Text>
      <View className="flex-1">{children}</View>
    </View>
  );
};

function createContainerRule(className: string): RenderFunction {
  return function renderContainer({ key }, children) {
    return (
      <View key={key} className={className}>
        {children}
      </View>
    );
  };
}

/** Inline markup adds no element: `renderText` styles each text node from its ancestors. */
const renderInlineChildren = (_node: ASTNode, children: ReactNode[]) => children;

const RENDER_RULES: RenderRules = {
  ...Object.fromEntries(
    Object.keys(HEADING_VARIANTS).map((type) => [type, createContainerRule('pt-2')]),
  ),
  body: createContainerRule('gap-2'),
  paragraph: createContainerRule(''),
  blockquote: createContainerRule('gap-2 border-l-[3px] border-accent pl-4'),
  bullet_list: createContainerRule('gap-1'),
  ordered_list: createContainerRule('gap-1'),
  hr: createContainerRule('my-3 h-px w-16 self-center bg-chartBar'),
  list_item: renderListItem,
  textgroup: ({ key }, children, ancestors) => {
    const variant = getTextVariant(ancestors);
    return (
      <Text
        key={key}
        selectable
        role={variant === 'prose' ? undefined : 'heading'}
        variant={variant}
      >
        {children}
      </Text>
    );
  },
  text: renderText,
  code_inline: renderCode,
  strong: renderInlineChildren,
  em: renderInlineChildren,
  s: renderInlineChildren,
  softbreak: () => '\n',
  // The library makes a hard break a block between two text groups, which already breaks the line.
  hardbreak: () => null,
  // An empty heading or list item leaves an `inline` node with no content.
  inline: () => null,
  unknown: () => null,
};

const markdownRenderer = new AstRenderer(RENDER_RULES, {});

/** Renders one block of a review's Markdown. */
export const MarkdownText = memo(function MarkdownText({ source }: { source: string }) {
  if (hasExcessiveMarkup(source)) return <Text variant="prose">{source}</Text>;
  return (
    <Markdown markdownit={markdownParser} renderer={markdownRenderer}>
      {source}
    </Markdown>
  );
});
