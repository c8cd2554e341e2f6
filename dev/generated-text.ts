import { countWords } from '@/domain/word-count';

import type { SeededRandom } from './seeded-random';

function splitList(text: string): string[] {
  return text.split(', ');
}

export const CATEGORY_NAMES = splitList(
  'Lighting, Composition, Colour, Blocking, Costume, Set design, Mise-en-scène, Titles, 构图',
);
export const GENRES = splitList(
  'Drama, Crime, Comedy, Documentary, Science fiction, Western, Noir',
);
export const SHOT_TYPES = splitList('Wide, Medium, Close-up, Establishing, Insert, Two shot, POV');
export const TAGS = splitList('structure, colour, sound, festival, rewatch, début, opening, 台词');
export const PERSON_NAMES = splitList(
  'Agnès Moreau, Tomás Ibáñez, Mara Okafor, 王晓雨, Søren Lind, Priya Nair, 佐藤 葵, Zoë Hart, ' +
    'Jonas Weiß, Nguyễn Lan, Idris Cole, 김하늘',
);

const TITLE_ADJECTIVES = splitList(
  'Night, Last, Silent, Amber, Northern, Paper, Broken, Winter, Distant, Electric, Slow, Hollow, ' +
    'Second, Salt, Crimson, Borrowed, Endless, Little, Glass, Sleepless',
);
const TITLE_NOUNS = splitList(
  'Harbour, Ferry, Orchard, Signal, Summer, Station, Garden, Letter, Tide, Window, Carnival, ' +
    'Frontier, Lantern, Café, Crossing, Matinée, Witness, Avenue, Island, Waltz',
);
const TITLE_ENDINGS = splitList(
  'in São Paulo, at Dawn, of Kraków, in the Rain, for Amélie, Revisited, by the Sea, Part II',
);
const CJK_TITLE_WORDS = splitList('森林, 夜雨, 东京, 海边, 春光, 列車, さくら, 물결, 故乡, 灯塔');

const SUBJECTS = splitList(
  'The camera, Her silence, The second act, A sodium lamp, The score, Every doorway, The edit, ' +
    'His naïve narrator, The final reel, A single close-up, The décor, The long take',
);
const PREDICATES = splitList(
  'lingers on, refuses to explain, keeps returning to, quietly undoes, frames, drains the colour ' +
    'from, cuts away from, doesn’t trust, builds towards, mirrors',
);
const OBJECTS = splitList(
  'the empty platform, a marriage already over, the harbour at dusk, what nobody says aloud, the ' +
    'dénouement, a face behind glass, the city’s blue hour, the **opening shot**, an *unpaid* debt',
);
const CJK_SENTENCES = splitList('镜头停在空荡的站台上。, 雨の音だけが残る。, 色彩比对白说得更多。');
const HEADINGS = splitList('Narrative structure, Colour, Performance, Sound, The ending');

const PARAGRAPH_WORD_COUNT = 90;

export class TextGenerator {
  constructor(private readonly random: SeededRandom) {}

  createTitle(): string {
    const { random } = this;
    if (random.nextFraction() < 0.08) {
      return random.pickItem(CJK_TITLE_WORDS) + random.pickItem(CJK_TITLE_WORDS);
    }
    const words = [
      random.keepOrNull(0.4, 'The'),
      random.pickItem(TITLE_ADJECTIVES),
      random.pickItem(TITLE_NOUNS),
      random.keepOrNull(0.4, random.pickItem(TITLE_ENDINGS)),
    ];
    return words.filter(Boolean).join(' ');
  }

  /** Returns plain sentences of at least `wordCount` words. */
  createProse(wordCount: number): string {
    return this.createParagraph(wordCount).replaceAll('*', '');
  }

  /** Returns headings, quotes and paragraphs of about `wordCount` words. */
  createMarkdown(wordCount: number): string {
    const blocks = Array.from(
      { length: Math.floor(wordCount / PARAGRAPH_WORD_COUNT) },
      (_, index) => {
        const paragraph = this.createParagraph(PARAGRAPH_WORD_COUNT);
        if (index % 4 === 0) return `## ${this.random.pickItem(HEADINGS)}\n\n${paragraph}`;
        return index % 7 === 0 ? `> ${paragraph}` : paragraph;
      },
    );
    return blocks.join('\n\n');
  }

  private createParagraph(wordCount: number): string {
    const sentences: string[] = [];
    for (let remainingCount = wordCount; remainingCount > 0;) {
      const sentence = this.createSentence();
      sentences.push(sentence);
      remainingCount -= countWords(sentence);
    }
    return sentences.join(' ');
  }

  private createSentence(): string {
    const { random } = this;
    if (random.nextFraction() < 0.03) return random.pickItem(CJK_SENTENCES);
    return `${random.pickItem(SUBJECTS)} ${random.pickItem(PREDICATES)} ${random.pickItem(OBJECTS)}.`;
  }
}
