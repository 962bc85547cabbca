// Regular expressions over text in lower-case ASCII with single spaces, where `ä` is `ae`.
// Each matches whole words.

const RELATIVE =
  '(?:mum\\w*|mom\\w*|mother|dad\\w*|father|gran|gran[dn]\\w+|gramps|nan|nan[an]\\w*|oma|opa|husband|wife|partner|' +
  'brother|sister|son|daughter|uncle|aunt\\w*|cousin|friend|colleague|neighbou?r|dog|cat)';
const GERMAN_RELATIVE = '(?:(?:ur)?o[mp][ai]|mama|papa|mutti|vati|mutter|vater|onkel|tante)';
const DEAR =
  '(?:(?:our|my|his|her|their|a) )?(?:(?:dear|dearest|beloved|darling|lovely|wonderful|old) )*';
const THING =
  '(?:\\w*phone|battery|batteries|laptop|computer|pc|tablet|ipad|printer|car|van|engine|boiler|fridge|freezer|' +
  'oven|kettle|toaster|machine|dishwasher|hoover|tv|telly|radio|wifi|router|internet|server|camera|mower|' +
  'lights?|torch|\\w*plants?|tree|lawn|basil|cactus|orchid|tomatoes|roses|starter|fire|wind|legs|character|joke|chat|pub|town|party)';
const GERMAN_THING =
  '(?:handy|akku|batterie|laptop|computer|rechner|drucker|fernseher|kuehlschrank|wlan|auto|motor|heizung|' +
  '\\w*maschine|\\w*pflanzen?|basilikum|kaktus|orchidee|tomaten|sauerteig|thema|plan|idee)';
/** Punctuation, an emoji or the end of the text follows. */
const CLAUSE_END = "(?= ?(?:[^\\w ']|$))";
/** Up to `count` further words of the same sentence. */
const skipWords = (count: number) => `(?: [\\w']+){0,${count}}?`;

/** Figures of speech, things that break and happy hospital stays. They are removed before the check. */
export const HARMLESS_PHRASES = [
  `${THING}(?:'s| has| have| had| is| was| are| were)?(?: (?:just|finally|nearly|almost|all|sadly|completely))? (?:died|dead|dying)`,
  '(?:died|dying) (?:(?:down|out|off)(?! (?:in|at|on|the) )|laughing|of (?:laughter|boredom|embarrassment|shame|thirst|hunger))|dying (?:to|for a)',
  '(?:bored|scared|sick|worried|frightened|frozen?|tickled) to death|the death of me',
  "(?:i|we)(?:'m|'re| am| are| was| were| nearly| almost| just| literally)? (?:died|dying|dead)",
  '(?:absolutely|literally|totally) (?:died|dying)|(?:time|hours|day|game|lead|match) slipped away|as death',
  'sudden death(?! of)|death (?:metal|valley|star|stare|trap|slide|by chocolate|on the nile|in paradise)',
  `rip(?!${skipWords(3)} ${RELATIVE}\\b) (?:up|off|out|it|in|the|through|tide|current|(?:to )?my (?:diet|\\w+s))|a rip`,
  'stroke of (?:luck|genius|midnight)|(?:nearly|almost) had a heart attack|g[ai]ve \\w+ a heart attack',
  '(?:food|sugar) coma|cancer (?:research|charity|support)|tropic of cancer',
  `${THING} (?:was|has been) diagnosed|(?:job|work\\w*|shifts?|placement|volunteer\\w*|born) (?:in|at) (?:the )?hospital`,
  `(?:baby|twins)${skipWords(3)} in hospital|played very poorly|put (?:the )?(?:baby|kids|children|twins) to sleep`,
  `lost ${DEAR}${RELATIVE}(?:'s| (?:in|at) (?:the (?:crowd|shops?|maze|market|park)|ikea))`,
  '(?:fast|beinahe|vor (?:lachen|langeweile|hunger|angst|scham|kaelte)(?: fast)?) gestorben|fuer (?:mich|uns) gestorben',
  `${GERMAN_THING}(?: (?:ist|sind|war|leider|jetzt|endgueltig|gestern|heute|schon|wieder|auch))* (?:gestorben|tot)`,
  'zu tode (?:gelangweilt|erschrocken|erschreckt)|toedliche[rn]? pass|trauer[nt] de[mr] [\\w ]{1,30} nach',
  '(?:sternzeichen|einen|kleiner|kleinen) krebs|(?:praktikum|ausbildung|job|stelle|dienst|arbeite[nt]?)(?: \\w+)? (?:im krankenhaus|in der klinik)',
  '(?:fernseher|sofa|sessel|auto|liegestuhl) friedlich eingeschlafen',
  `(?:baby|kind|kinder|kleine)${skipWords(3)} (?:friedlich eingeschlafen|im krankenhaus und wohlauf)`,
];

export const DEATH_PHRASES = [
  'died|dies (?:aged|at)|death|deceased|funeral|cremat\\w+|burial|obituary|eulogy|inquest|suicide|widowed',
  'condolences?|bereave\\w*|mourn\\w*|griev(?:e|ing)|(?:deepest|heartfelt|our) sympath(?:y|ies)|(?:with|in) (?:great|deep) (?:sadness|sorrow)',
  'passed (?:away|peacefully|suddenly)|slipped away|laid \\w* ?to rest|rest (?:in peace|easy)|r\\.?i\\.?p',
  `(?:${RELATIVE} (?:has |sadly )*passed|has passed|sadly passed)(?= ?(?:[.,]|$))`,
  'passed (?:last night|overnight|in (?:his|her) sleep|in the (?:night|early hours)|(?:on \\w+day|this morning|yesterday),? (?:aged|after a|surrounded))',
  `(?:the passing of|(?:his|her|their|\\w+'s) passing(?= ?[.,])|(?:the loss of|(?:we|i)(?: have|'ve| sadly)? lost) ${DEAR}${RELATIVE})|for (?:your|their) loss`,
  `memory of (?:our|my)|in (?:loving )?memory|in memoriam|memorial (?:service|match|bench)|minute'?s? (?:of )?silence`,
  "celebration of (?:\\w+'s |his |her )?life|(?:'s|the) wake (?:will|is|at)|(?:his|her|\\w+'s) (?:ashes|grave|headstone)",
  `no longer with us|(?:is|are|was|were|'s) dead(?:${CLAUSE_END}| and)|found dead|(?:was|were|been) killed|drowned(?! (?:the|out|it|my|our|his|her|rat))|buried ${DEAR}${RELATIVE}`,
  "(?:he|she) (?:didn't|did not) (?:make it through|survive|wake up|pull through)|(?:his|her) last breath|(?:is|now) at peace",
  'asleep for the last time|to be with the lord|(?:gone|went) to heaven|rainbow bridge|(?:final|last) goodbyes?|sadly missed',
  `put (?:\\w+ )?to sleep|(?:be|was|had \\w+|have \\w+) put down|(?:say|said) goodbye to ${DEAR}(?:dog|cat|horse|rabbit)`,
  `${RELATIVE} (?:has )?left us|could(?: not|n't) be saved|(?:no|find a) heartbeat|first \\w+ without ${DEAR}${RELATIVE}`,
  'miscarriage|miscarried|stillborn|lost (?:the|our) baby',
  'lost (?:his|her|their) (?:\\w+ )?(?:battle|fight) (?:with|against)|(?:took|lost) (?:his|her|their) (?:own )?li(?:fe|ves)',
  '(?:ge|ver)storben\\w*|(?:ver)?starb(?:en)?|tod(?:e|es)?|todes(?:fall|tag|anzeige|nachricht)|sterbefall|toedlich\\w*|(?:ist|sind) tot|tot aufgefunden',
  'beerdig\\w*|\\w*beisetzung|beigesetzt|begraebnis|\\w*bestattung|nachruf|beileid\\w*|anteilnahme|kondol\\w+|suizid|ertrunken',
  'trauer(?:n|t|feier|fall|gottesdienst|karte|anzeige|kaffee)?|in (?:stillem |liebevollem )?gedenken|ruhe (?:in frieden|sanft)',
  '(?:schweige|gedenk)minute|(?:am|ans|an \\w+s|sein|seinem|ihr|ihrem) grab|nicht ueberlebt|ehrende[ms] andenken|(?:ist|bist) (?:jetzt|nun)[\\w ]{0,20} im himmel|letzte (?:ehre|ruhe|reise)|regenbogenbruecke',
  'von uns gegangen|(?:friedlich|fuer immer) eingeschlafen|entschlafen|ums leben gekommen|das leben genommen',
  `uns${skipWords(3)} fuer immer verlassen|augen fuer immer|lebt nicht mehr|nicht mehr unter uns|${GERMAN_RELATIVE}${skipWords(4)} heimgegangen`,
  `muessen${skipWords(2)} abschied nehmen|mussten${skipWords(5)} (?:abschied nehmen|erloesen|gehen lassen)|kampf gegen (?:die|den|seine|ihre) (?:krankheit|krebs) verloren`,
  `eingeschlaefert|einschlaefern|fehlgeburt|totgeburt|sternenkind|unser (?:baby|kind)[\\w. ]{0,25} verloren`,
];

export const ILLNESS_PHRASES = [
  'cancer|tumou?rs?|leuka?emia|lymphoma|melanoma|malignant|biopsy|metasta\\w+|oncolog\\w+|chemo\\w*|radiotherapy|spread to (?:the|his|her)',
  'dementia|alzheimer\\w*|parkinson.?s|(?:hat|an|mit) parkinson|motor neurone|multiple sclerosis|meningitis|pneumonia|sepsis|aneurysm|dialysis|transplant',
  '(?:had|has|suffered|after) (?:a|another|his|her) (?:\\w+ )?(?:stroke|seizure)|heart attack|(?:heart|kidney|liver|organ) failure|cardiac arrest',
  'hospice|palliative|end.of.life|intensive care|[np]?icu|(?:double|triple|heart) bypass|kept comfortable|coma|life support|ventilator|terminal(?:ly)? ill\\w*|is terminal',
  "(?:is|'s) dying",
  '(?:seriously|gravely|critically|very|badly) (?:ill|injured|hurt|unwell|poorly)|(?:critical|serious) condition|diagnosed with|diagnosis',
  '(?:serious|bad|car|road|nasty) (?:accident|crash|fall)|hit by a (?:car|lorry|truck|bus|van)|(?:broke|broken|fractured) (?:his |her )?(?:hip|back|neck|skull|pelvis)',
  '(?:rushed|taken|admitted|airlifted) (?:in)?to (?:the )?(?:hospital|a&e|er)|in (?:the )?hospital|hospitali[sz]ed|(?:in|by|called) an? ambulance',
  '(?:heart|brain|emergency|major|bypass) (?:surgery|operation)|matter of (?:days|weeks) now|(?:weeks|months) to live|not have long',
  '\\w*krebs(?:erkrankung|diagnose)?|\\w*tumor\\w*|leukaemie|boesartig\\w*|bestrahlung|onkolog\\w+|dialyse|\\w*transplantation',
  'demenz|dement|schlaganfall|\\w*infarkt|herzstillstand|hirnblutung|lungenentzuendung|blutvergiftung|oberschenkelhals\\w*',
  'hospiz|palliativ\\w*|intensivstation|auf der intensiv|koma|beatmet|reanimiert|lebens(?:gefahr|gefaehrlich|bedrohlich)\\w*',
  '(?:schwer|ernsthaft|sehr) ?(?:krank|erkrankt|verletzt|gestuerzt|verunglueckt)\\w*|unheilbar|im sterben|diagnostiziert|nichts mehr fuer (?:ihn|sie) tun',
  'schwere[nr]? (?:unfall|sturz)|(?:auto|verkehrs|motorrad)unfall|not-?op\\w*|herz-?op\\w*|notarzt|rettungs(?:wagen|hubschrauber)',
  '(?:im|ins) (?:krankenhaus|spital|klinikum)|in (?:der|die) (?:uni)?klinik',
];

/**
 * Words that often stand in sad news that names no death or illness. They are too vague to suggest
 * a kind to the author, but enough to keep a post out of the puzzles.
 */
export const SOMBER_PHRASES = [
  'heart ?broken|heartbreaking|devastat\\w+|sad(?:dest)? (?:news|day|week|time)|bad news|sadden\\w*|sadness|tragic\\w*|sorry to (?:say|tell|share)',
  'miss (?:him|her)|be (?:\\w+ )?missed|sleep (?:tight|well),|fly high|never (?:be )?forg[eo]t(?:ten)? (?:him|her|you)|would have (?:been \\d+|loved)',
  `(?:our|your) (?:thoughts|prayers)|pray for|heaven|cemetery|graveside|coffin|undertakers?|see ${RELATIVE} off|19\\d\\d ?[-–] ?20\\d\\d(?=[.,]|$)`,
  'hospital|(?:on|the) ward|surgery|surgeon|operation|consultant|doctors|paramedics?|ambulance|scans?|treatment|prognosis|relapse\\w*|collapsed|the vet',
  `(?:(?:'s|is|has) gone|(?:he|she) (?:didn't|did not) make it|${RELATIVE}(?: \\w+)? passed(?: on)?)${CLAUSE_END}`,
  "we(?: have|'ve| sadly)? lost (?:him|her|(?!again|badly|it )[a-z]+ (?:last night|this morning|yesterday|on \\w+day))",
  `(?:goodbye|farewell),? (?:my |our )?(?:dear|darling|beloved|old) \\w+|(?:miss|without) you,? ${RELATIVE}|is with ${RELATIVE} (?:now|again)`,
  "(?:no longer|no more|not) (?:in pain|suffering)|the service (?:is|will be)|family flowers|stage (?:4|four|iv)|found a lump|(?:not|\\w+n't) got long",
  `${GERMAN_RELATIVE} (?:ist${skipWords(2)} (?:gegangen|nicht mehr da|nacht eingeschlafen|bei ${GERMAN_RELATIVE})|hat uns${skipWords(2)} verlassen)${CLAUSE_END}`,
  `(?:er|sie) hat es (?:leider )?nicht geschafft${CLAUSE_END}|(?:abschied von|vermissen? dich,?|ohne dich,?) ${GERMAN_RELATIVE}|lebe? wohl`,
  // A post of a few words counts as written in the paper's language, whichever it is in.
  'falleci\\w+|faleceu|murio|morreu|decedee?|deces|obseques|deceduta|deceduto|overleden|vefat',
  'traurige\\w*|schweren herzens|schlechte nachricht\\w*|tragisch\\w*|fassungslos|bestuerzt|unfassbar traurig|viel kraft|in gedanken bei',
  "(?:er|sie|du) (?:fehlt|fehlst)|(?:wird|wirst) (?:uns|mir) (?:\\w+ )?fehlen|vermissen (?:ihn|sie)|mach'?s gut|waere \\w+ \\d+ geworden|friedhof\\w*|sarg|urne",
  '\\w*krankenhaus|\\w*klinik|aerzte|operiert|op|befund|diagnose|reha|pflegeheim|zusammengebrochen|geht es (?:sehr |immer )?schlecht(?:er)?',
];
