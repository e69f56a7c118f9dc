// Reduces text to what matters in a search, so that it is found however it was typed.

const BEYOND_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Chinese has no spaces, and Korean writers differ on where they go.
const SPACES_WITHIN_CJK = /([\u1100-\u11ff\u3040-\u9fff])\s+(?=[\u1100-\u11ff\u3040-\u9fff])/g;

// A Korean keyboard hangs the next syllable's first consonant under the last syllable until a vowel
// follows. With final consonants read as first ones, a half-typed word already matches.
const FIRST_FINAL_CONSONANT = 0x11a8;
const FINAL_CONSONANTS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
    .normalize('NFKD')
    .split(' ')
    .map((first, index) => [String.fromCharCode(FIRST_FINAL_CONSONANT + index), first]);

/** Characters that Unicode does not take apart, and the punctuation that keyboards swap in. */
const PLAIN_FORMS: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' },
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '−': '-', '–': '-', '—': '-', '⁄': '/' },
  ...Object.fromEntries(FINAL_CONSONANTS),
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

export function foldForSearch(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character])
    .replace(SPACES_WITHIN_CJK, '$1');
}
