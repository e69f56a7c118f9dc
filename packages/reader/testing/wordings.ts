// What generated papers say, in each language. A question is its stem, then a row for each part.
import type { Face } from '@mistake-journal/scanner/testing';

export interface Wording {
  face: Face;
  title: string;
  headings: [string, string];
  questions: string[][];
}

export const WORDINGS = {
  english: {
    face: 'regular',
    title: 'Mathematics Mock Paper',
    headings: ['Section A', 'Section B'],
    questions: [
      [
        'A tank fills at 12 litres a minute and drains at 5. How long does it take to hold 91 litres of water?',
      ],
      [
        'The parabola has its vertex at the origin and passes through the point (2, 8).',
        '(a) Find its equation.',
        '(b) Sketch the curve and mark where it meets each axis.',
      ],
      ['Which of these numbers is a prime?', 'A. 21        B. 27        C. 29        D. 33'],
      [
        '15 pupils share 240 stickers equally, and each then gives 3 away. How many has each of them left?',
      ],
      [
        'Two trains leave the same station at noon. Which of the statements below are true?',
        '1  The first train is the faster.',
        '2  They meet again after an hour.',
      ],
    ],
  },
  french: {
    face: 'regular',
    title: 'Contrôle de mathématiques',
    headings: ['Partie A', 'Partie B'],
    questions: [
      [
        "Déterminer l'équation de la tangente à la courbe, puis vérifier le résultat sur la figure.",
      ],
      ['Un élève reçoit une règle et un compas. Où doit-il placer le côté du carré ?'],
    ],
  },
  german: {
    face: 'regular',
    title: 'Klassenarbeit Mathematik',
    headings: ['Teil A', 'Teil B'],
    questions: [
      ['Eine Straße führt über die Brücke. Berechne die Größe der Fläche und erkläre die Lösung.'],
      ['Zwölf Schüler würfeln fünfmal. Wie groß ist die Wahrscheinlichkeit für einen Pasch?'],
    ],
  },
  chinese: {
    face: 'chinese',
    title: '数学期中测试卷',
    headings: ['一、填空题', '二、解答题'],
    questions: [
      ['一个水池每分钟进水12升,同时每分钟放水5升,那么经过多少分钟以后水池里正好有91升水?'],
      [
        '已知抛物线的顶点在原点,并且经过点(2,8)。',
        '(1)求这条抛物线的解析式。',
        '(2)画出它的图像,并标出它与坐标轴的交点。',
      ],
      ['下面各数中,是质数的是(    )。', 'A. 21        B. 27        C. 29        D. 33'],
      ['15名同学平均分240张卡片,每人又送给别人3张,现在每名同学手里还剩下多少张卡片?'],
    ],
  },
  korean: {
    face: 'korean',
    title: '수학 영역',
    headings: ['[1~3] 다음 물음에 답하시오.', '[4~9] 다음 물음에 답하시오.'],
    questions: [
      [
        '물탱크에 매분 12리터의 물이 들어오고 5리터가 빠져나간다. 물이 가득 찰 때까지 걸리는 시간을 구하시오.',
      ],
      [
        '포물선의 꼭짓점이 원점이고 점 (2, 8)을 지난다.',
        '(1) 포물선의 방정식을 구하시오.',
        '(2) 그래프를 그리고 교점을 표시하시오.',
      ],
      ['다음 중에서 소수인 것을 모두 고른 것은 어느 것인가? 그 이유도 함께 서술하시오.'],
    ],
  },
  hebrew: {
    face: 'hebrew',
    title: 'מבחן במתמטיקה',
    headings: ['חלק ראשון', 'חלק שני'],
    questions: [
      [
        'מיכל מתמלא בקצב של 12 ליטרים בדקה ומתרוקן בקצב של 5 ליטרים בדקה. כמה זמן יעבור עד שהמיכל יהיה מלא לגמרי במים?',
      ],
      ['שתי רכבות יוצאות מאותה תחנה בשעת הצהריים. מצאו את המרחק ביניהן אחרי שעתיים.'],
      [
        'נתון משולש ישר זווית שאורך היתר שלו ידוע. חשבו את שטח המשולש ואת ההיקף שלו, והסבירו את דרך הפתרון.',
      ],
    ],
  },
} satisfies Record<string, Wording>;
