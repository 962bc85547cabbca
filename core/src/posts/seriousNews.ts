import type { PostFields } from '../documents/post';

type PostText = Pick<PostFields, 'headline' | 'body'>;

/** Matches whole words of text that `foldText` has prepared. */
function createPattern(expressions: string[], flags = ''): RegExp {
  return new RegExp(`\\b(?:${expressions.join('|')})\\b`, flags);
}

/** Makes the text ASCII, so that `\\b` works and "Begräbnis" equals "Begraebnis". */
function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => ({ ä: 'ae', ö: 'oe', ü: 'ue' })[letter] ?? 'ss')
    .replace(/[’`´]/g, "'")
    .replace(/[\s*_]+/g, ' ');
}

const THINGS =
  'phone|battery|batteries|laptop|computer|tablet|printer|car|van|engine|boiler|fridge|freezer|oven|' +
  'machine|dishwasher|tv|telly|wifi|internet|server|camera|mower|plants?|tree|basil|tomatoes|roses|fire|wind';

/** Figures of speech and things that break. They are removed before the check. */
const HARMLESS = createPattern(
  [
    `(?:${THINGS})(?:'s| has| have| had| is| was| are)?(?: (?:just|finally|nearly|almost|all))? (?:died|dead|dying)`,
    '(?:died|dying) (?:down|out|off|laughing|to|for a|of (?:laughter|boredom|embarrassment|shame))',
    '(?:bored|scared|sick|worried|frightened|frozen?|tickled) to death',
    "(?:i|we)(?:'m|'re| am| are| was| were| nearly| almost)? (?:died|dying)",
    'sudden death|death (?:metal|valley|star|stare|by chocolate)|over my dead body',
    'stroke of (?:luck|genius|midnight)',
    '(?:nearly|almost) (?:had|gave \\w+) a heart attack',
    '(?:fast|beinahe|vor (?:lachen|langeweile|hunger|angst|scham)(?: fast)?) gestorben',
    '(?:handy|akku|laptop|computer|drucker|auto|motor|heizung|\\w*maschine|pflanzen?|basilikum)(?: ist| sind)? (?:gestorben|tot)',
    'zu tode (?:gelangweilt|erschrocken|erschreckt)',
    'sternzeichen krebs',
  ],
  'g',
);

const DEATH = createPattern([
  'died|death|deceased|funeral|cremation|burial|obituary|condolences?|bereave\\w*|mourn\\w*|suicide',
  'passed (?:away|peacefully)|slipped away (?:peacefully|in)|laid to rest|rest in peace|r\\.i\\.p',
  '(?:loving )?memory of (?:our|my)|in (?:loving )?memory|in memoriam|memorial service',
  'no longer with us|(?:is|are|was|were|found) dead(?= ?(?:[.,!]|$))|(?:was|were) killed',
  'put (?:\\w+ )?to sleep|had to be put down|miscarriage|miscarried|stillborn|lost the baby',
  'lost (?:his|her|their) (?:\\w+ )?(?:battle|fight) (?:with|against)|(?:took|lost) (?:his|her) (?:own )?life',
  '(?:we|i) lost (?:our |my )?(?:dear |beloved )?(?:mum|mom|mother|dad|father|gran\\w*|nan\\w*|husband|wife|brother|sister|uncle|aunt\\w*)',
  '(?:mum|mom|mother|dad|father|gran\\w*|nan\\w*|he|she) (?:has )?passed(?= ?(?:[.,]|$)| (?:on|last|this|yesterday|in h))',
  '(?:ge|ver)storben\\w*|(?:ver)?starb(?:en)?|tod(?:e|es)?|todes(?:fall|tag|anzeige)|toedlich\\w*|ist tot',
  'beerdig\\w*|beisetzung|beigesetzt|begraebnis|bestattung|nachruf|beileid|suizid',
  'trauer(?:n|t|feier|fall|gottesdienst|karte)?|in (?:stillem )?gedenken|ruhe in frieden',
  'von uns gegangen|(?:friedlich|fuer immer) eingeschlafen|entschlafen|ums leben gekommen',
  'eingeschlaefert|einschlaefern|fehlgeburt|totgeburt',
]);

const ILLNESS = createPattern([
  'cancer|tumou?rs?|leuka?emia|lymphoma|chemo\\w*|radiotherapy|dementia|alzheimer\\w*|parkinson\\w*',
  '(?:had|has|suffered) (?:a|another) (?:\\w+ )?stroke|heart (?:attack|failure)|cardiac arrest|sepsis',
  'hospice|palliative|intensive care|icu|coma|life support|terminal(?:ly)? ill\\w*|is dying',
  '(?:seriously|gravely|critically|very) (?:ill|injured|unwell|poorly)|diagnosed with',
  '(?:serious|bad|car) (?:accident|crash)|(?:rushed|taken|admitted) to (?:the )?hospital|in (?:the )?hospital',
  '(?:brust|lungen|darm|haut|blut|prostata|magen|leber)?krebs(?:erkrankung|diagnose)?|tumor\\w*|leukaemie',
  'bestrahlung|demenz|schlaganfall|herzinfarkt|herzstillstand|hospiz|palliativ\\w*|intensivstation|koma',
  'schwer ?(?:krank|erkrankt|verletzt)\\w*|unheilbar|im sterben|schwere[nr]? unfall|i(?:m|ns) krankenhaus',
]);

/** A word check in English and German. It can be wrong, so it never changes a post's kind. */
export function detectSeriousNews({ headline, body }: PostText): 'death' | 'illness' | null {
  const text = foldText(`${headline}. ${body}`).replace(HARMLESS, ' ');
  if (DEATH.test(text)) return 'death';
  return ILLNESS.test(text) ? 'illness' : null;
}

/** Such a post stays out of puzzles, cartoon suggestions and playful copy. */
export function isSensitivePost(post: PostText & Pick<PostFields, 'kind'>): boolean {
  return post.kind === 'serious' || detectSeriousNews(post) !== null;
}
