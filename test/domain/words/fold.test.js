import { describe, expect, test } from '@jest/globals';
import { fold, wordsOf } from '../../../domain/words/fold.js';

describe('fold', () => {
  test.each([
    ['José NÚÑEZ', 'jose nunez'],
    ['Jose\u0301', 'jose'],
    ['Łukasz Ødegaard', 'lukasz odegaard'],
    ['İlkay Işık', 'ilkay isik'],
    ['Groß GROẞ', 'gross gross'],
    ['Þórður Đorđe', 'thordur dorde'],
    ['Kjær Lebœuf', 'kjaer leboeuf'],
    ['Nguyễn Məmmədov', 'nguyen memmedov'],
    ['Marcel·lí', 'marcelli'],
    ['Οδυσσέας ΟΔΥΣΣΕΑΣ', 'οδυσσεασ οδυσσεασ'],
    ['Артём', 'артем'],
    ['مُحَمَّـد أحمد إمام ١٠', 'محمد احمد امام 10'],
    ['ＦＣ東京', 'fc東京'],
    ['ｶﾞﾝﾊﾞ がんば', 'ガンバ がんば'],
    ['김민준', '김민준'],
    ['mid\u00adfield\u200fer', 'midfielder'],
  ])('%s is %s', (text, folded) => {
    expect(fold(text)).toBe(folded);
  });
});

describe('wordsOf', () => {
  test.each([
    ["O'Neill N’Golo D´Souza", 'oneill ngolo dsouza'],
    ['F.C. Norte, 1.F.C. Süd', 'fc norte 1 fc sud'],
    ['R. C. D. Norte, J. Smith', 'rcd norte j smith'],
    ['St.Anne J.Smith-Jones', 'st anne j smith jones'],
    ['FC東京U18', 'fc 東 京 u18'],
    ['ゴール・김민', `ゴ ー ル ${'김 민'.normalize('NFD')}`],
    ['نادي النور، Динамо', 'نادي النور динамо'],
    ['100%_a\\b\0c"d⚽e', '100 a b c d e'],
  ])('%j has the words %s', (text, words) => {
    expect(wordsOf(text)).toEqual(words.split(' '));
  });

  test.each(['', ' ', '%', `"'`, '\\', '\0', '⚽️🧤👩‍⚕️🇪🇸™', '\ud83d', '\u0301', '\u3164'])(
    '%j has no word',
    (text) => {
      expect(wordsOf(text)).toEqual([]);
    },
  );
});
