import { MarkdownIt } from 'react-native-markdown-display';

type Parser = ReturnType<typeof MarkdownIt>;

const LAST_QUOTE_LINE_PATTERN = /^[ \t]*>.*\n(?![ \t]*>)/gm;

function isVisibleCharacter(character: string): boolean {
  return /\S/.test(character);
}

/**
 * Lets asterisks open or close emphasis beside any character but whitespace. CommonMark rejects
 * them between a letter and punctuation, as in `说**「你好」**然后`, which the toolbar produces.
 */
function relaxEmphasisFlanking(parser: Parser) {
  parser.inline.State = class extends parser.inline.State {
    override scanDelims(start: number, canSplitWord: boolean) {
      const run = super.scanDelims(start, canSplitWord);
      if (this.src[start] !== '*') return run;
      return {
        length: run.length,
        can_open: isVisibleCharacter(this.src.charAt(start + run.length)),
        can_close: isVisibleCharacter(this.src.charAt(start - 1)),
      };
    }
  };
}

/** Ends a quotation at its last `>` line. CommonMark would continue it until a blank line. */
function disableLazyQuoteContinuation(parser: Parser) {
  parser.core.ruler.before('block', 'end_quotes', (state) => {
    state.src = state.src.replace(LAST_QUOTE_LINE_PATTERN, '$&\n');
  });
}

/** Syntax whose rule is disabled is shown as typed, and so is HTML. */
export const markdownParser = MarkdownIt({ html: false, typographer: false })
  .disable([
    // These would fetch an image or open a link.
    ...['image', 'link', 'autolink', 'reference'],
    // These would reinterpret ordinary prose, such as an indented paragraph.
    ...['code', 'fence', 'table', 'lheading', 'entity'],
  ])
  .use(relaxEmphasisFlanking)
  .use(disableLazyQuoteContinuation);
