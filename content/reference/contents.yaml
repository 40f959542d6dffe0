# The tree of the reference, in reading order. Each id is a file in articles/.
- id: sounds
  part: pronunciation
  title: { zh: 字母与音素, en: Letters and sounds, es: Letras y sonidos }
  articles: [alphabet, vowels, p-t-k, b-v, d, g-gu, voiceless-voiced, c-z-s, j-g, f-h, ch-x, m-n-enye, ll-y, l-r-rr, trill]
- id: prosody
  part: pronunciation
  title: { zh: 音节、重音与语调, en: 'Syllables, stress and intonation', es: 'Sílabas, acento y entonación' }
  articles: [clusters, diphthongs-hiatus, syllables, stress, written-accents, diacritic-accents, linking, intonation]
- id: accents
  part: pronunciation
  title: { zh: 各地口音, en: Regional accents, es: Acentos regionales }
  articles: [accent-spain, accent-mexico, accent-river-plate, accent-colombia, accent-caribbean]
- id: nouns
  part: grammar
  title: { zh: 名词、冠词与形容词, en: 'Nouns, articles and adjectives', es: 'Sustantivos, artículos y adjetivos' }
  articles: [gender, plural, definite-article, indefinite-article, neuter-lo, adjective-agreement, adjective-position, short-forms, comparison, superlative, adverbs, muy-mucho]
- id: pronouns
  part: grammar
  title: { zh: 代词与限定词, en: Pronouns and determiners, es: Pronombres y determinantes }
  articles: [subject-pronouns, forms-of-address, voseo, possessives, demonstratives, direct-object-pronouns, indirect-object-pronouns, pronoun-placement, prepositional-pronouns, indefinites, pronominal-verbs, uses-of-se, impersonal-se, accidental-se]
- id: indicative
  part: grammar
  title: { zh: 陈述式与条件式, en: Indicative and conditional, es: Indicativo y condicional }
  articles: [verb-basics, present, present-perfect, preterite, imperfect, preterite-imperfect, perfect-preterite, pluperfect, future, future-perfect, conditional, conditional-perfect, past-anterior]
- id: irregular
  part: grammar
  title: { zh: 不规则变位与非人称形式, en: Irregular and non-finite forms, es: Irregularidades y formas no personales }
  articles: [stem-changes, irregular-present, irregular-preterite, irregular-future, spelling-changes, defective-verbs, infinitive, gerund, participle]
- id: subjunctive
  part: grammar
  title: { zh: 虚拟式与命令式, en: Subjunctive and imperative, es: Subjuntivo e imperativo }
  articles: [present-subjunctive, affirmative-imperative, negative-imperative, subjunctive-wishes, subjunctive-emotion, subjunctive-doubt, subjunctive-relative, subjunctive-time, subjunctive-purpose, subjunctive-concession, subjunctive-independent, present-perfect-subjunctive, imperfect-subjunctive, pluperfect-subjunctive, sequence-of-tenses, future-subjunctive, future-perfect-subjunctive]
- id: verbs
  part: grammar
  title: { zh: 常用动词与动词短语, en: Key verbs and periphrases, es: Verbos clave y perífrasis }
  articles: [ser-estar, hay-estar, tener-expressions, gustar, infinitive-periphrases, gerund-periphrases, verbs-of-change, saber-conocer, pedir-preguntar, llevar-traer, verb-collocations]
- id: prepositions
  part: grammar
  title: { zh: 前置词, en: Prepositions, es: Preposiciones }
  articles: [a-de-en, other-prepositions, por-para, personal-a, verb-prepositions, time-expressions]
- id: sentences
  part: grammar
  title: { zh: 句子, en: Sentences, es: La oración }
  articles: [word-order, negation, questions, conjunctions, relatives, connectors, conditions, reported-speech, passive]
- id: writing
  part: grammar
  title: { zh: 数字、构词与书写, en: 'Numbers, word formation and writing', es: 'Números, formación de palabras y escritura' }
  articles: [numbers, dates-time, word-formation, diminutives, spelling-capitals, punctuation]
