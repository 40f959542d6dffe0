/** A model's reply on a practice sentence: approval, but for what `differences` says. */
export function opinionOf(sentence: string, differences = {}) {
  return {
    corrected: sentence,
    changes: [],
    chinese: '中文译文。',
    meaning: 'clear',
    wordUsedRightly: true,
    senseNumber: 1,
    saysTheChinese: null,
    natural: null,
    explanation: '用法正确。',
    ...differences,
  };
}
