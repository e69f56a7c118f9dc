// Reduces text to what matters in a search, so that it is found however it was typed.

const BEYOND_ASCII = /[\u0080-\uffff]/;
/** Unicode takes "≠" apart into "=" and this stroke, which is no accent. */
const STRUCK_THROUGH = /.\u0338/g;
const LEFT_UNTYPED = new RegExp(
  [
    /[\u0300-\u036f]/, // accents
    /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]/, // Hebrew points
    /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]|\u0640/, // Arabic vowels, and the stretcher
    /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|[\ufe00-\ufe0f]/, // invisible
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);
const OTHER_SPACES = /\s{2,}|[^\S ]/g;
// Writers differ on spaces in a formula and in Korean, and Chinese has none.
const NEEDS_NO_SPACE = '[-+*/=<>^()×÷±≠≤≥≈\\u1100-\\u11ff\\u3001-\\u9fff]';
const OPTIONAL_SPACES = new RegExp(` ?(${NEEDS_NO_SPACE}) | (${NEEDS_NO_SPACE})`, 'g');
const ARABIC_ZEROS = [0x660, 0x6f0];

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
  ...{ '\u0649': '\u064a', '\u06cc': '\u064a', '\u06a9': '\u0643', '\u0671': '\u0627' },
  ...Object.fromEntries(FINAL_CONSONANTS),
  ...Object.fromEntries(
    ARABIC_ZEROS.flatMap((zero) =>
      Array.from('0123456789', (digit, value) => [String.fromCharCode(zero + value), digit]),
    ),
  ),
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

function plainLetters(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(STRUCK_THROUGH, (sign) => sign.normalize('NFC'))
    .replace(LEFT_UNTYPED, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character]);
}

export function foldForSearch(text: string): string {
  return plainLetters(text).replace(OTHER_SPACES, ' ').replace(OPTIONAL_SPACES, '$1$2').trim();
}
