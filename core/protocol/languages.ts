/** The interface languages. Explanations, from the checker or a model, come in one of them. */
export const LANGUAGES = ['zh', 'en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
