import type { IssueContent } from '../issue/IssueContent';
import type { Language } from '../primitives';
import type { Sentence } from '../text/splitSentences';
import { getTitlePassage } from '../typesetting/articles/getTitlePassage';
import { listArticlePassages } from '../typesetting/articles/listArticlePassages';
import { listSections } from '../typesetting/articles/listSections';
import type { TextPosition } from '../typesetting/Page';
import type { Passage } from '../typesetting/text/Passage';
import { getVoiceLanguage } from './getVoiceLanguage';
import { splitSpeech } from './splitSpeech';

/** One sentence to speak, and where it starts in the laid-out pages. */
export interface Utterance extends TextPosition {
  text: string;
  /** The ISO 639-1 code of the voice. */
  language: string;
  /** Shared by all sentences of one story or box, so that a player can skip it. */
  articleId: string;
}

/** The author's name after a brief or a caption is a sentence of its own. */
function listSpokenParts({ text, speech, spans }: Passage): Sentence[] {
  if (speech !== undefined) return [{ text: speech, offset: 0 }];
  const offset = spans?.find(({ isSignature }) => isSignature)?.start ?? text.length;
  return [
    { text: text.slice(0, offset), offset: 0 },
    { text: text.slice(offset), offset },
  ];
}

function splitPassage(passage: Passage, articleId: string, paperLanguage: Language): Utterance[] {
  const { id: passageId, speech, language = paperLanguage } = passage;
  return listSpokenParts(passage).flatMap((part) =>
    splitSpeech(part.text, language).map(({ text, offset }) => ({
      text,
      language: getVoiceLanguage(text, language, paperLanguage),
      articleId,
      passageId,
      offset: speech === undefined ? part.offset + offset : 0,
    })),
  );
}

/** Returns the whole issue in the order of its sections. `sortByPage` gives the order of a layout. */
export function listUtterances(content: IssueContent): Utterance[] {
  const { language } = content;
  const utterances = splitPassage(getTitlePassage(content), 'masthead', language);
  for (const section of listSections(content)) {
    const sectionUtterances = [...section.listArticles()].flatMap((article) =>
      listArticlePassages(article).flatMap((passage) =>
        splitPassage(passage, article.id, language),
      ),
    );
    const [first] = sectionUtterances;
    if (first && section.placement !== 'news' && section.placement !== 'floating') {
      utterances.push({ ...first, text: section.title, language });
    }
    for (const utterance of sectionUtterances) utterances.push(utterance);
  }
  return utterances;
}
