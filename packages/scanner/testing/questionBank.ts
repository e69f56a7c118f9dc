// The questions of the generated exam, each with a student's working and the teacher's correction.
import type { FigureName } from './figures';

export interface BankQuestion {
  stem: string;
  marks: number;
  parts?: string[];
  options?: string[];
  figure?: FigureName;
  working: string[];
  /** What the teacher writes beside a wrong answer. A right answer gets a tick instead. */
  correction?: string;
}

export const QUESTION_BANK: BankQuestion[] = [
  {
    stem: 'Solve 3(x − 4) = 2x + 5. Show each step of your working.',
    marks: 2,
    working: ['3x − 4 = 2x + 5', 'x = 9'],
    correction: '3x − 12, so x = 17',
  },
  {
    stem: 'ABC is a right-angled triangle with AB = 13 cm and BC = 5 cm. Work out the length of AC.',
    marks: 3,
    figure: 'triangle',
    working: ['13² + 5² = 194', 'AC = 13.9 cm'],
    correction: 'Subtract! 12 cm',
  },
  {
    stem: 'Which of these numbers is both a square number and a cube number?',
    marks: 1,
    options: ['16', '27', '64', '81'],
    working: ['C, 8² = 4³'],
  },
  {
    stem: 'In a sale, all prices are reduced by 20%. The sale price of a coat is £68. Work out the price of the coat before the sale.',
    marks: 3,
    working: ['68 × 1.2 = 81.6', '£81.60'],
    correction: '68 ÷ 0.8 = £85',
  },
  {
    stem: 'A bag holds 5 red counters and 3 blue counters. Two are taken at random, without replacement.',
    marks: 4,
    parts: [
      'Find the probability that both are red.',
      'Find the probability of one of each colour.',
    ],
    working: ['5/8 × 5/8 = 25/64'],
    correction: '5/8 × 4/7',
  },
  {
    stem: 'The diagram shows the graph of y = x² − 2x − 3. Write down the coordinates of its turning point.',
    marks: 2,
    figure: 'parabola',
    working: ['x = (−1 + 3) ÷ 2', '(1, −4)'],
  },
  {
    stem: 'Expand and simplify (2x − 3)².',
    marks: 2,
    working: ['4x² + 9'],
    correction: '4x² − 12x + 9',
  },
  {
    stem: 'Which line is perpendicular to the line with equation y = 2x + 1?',
    marks: 1,
    options: ['y = 2x − 1', 'y = −2x', 'y = −0.5x', 'y = 0.5x'],
    working: ['B'],
    correction: 'C, as 2 × −0.5 = −1',
  },
  {
    stem: 'P, Q and R lie on a circle with centre O. Angle POQ is 110°. Work out the size of angle PRQ, and give a reason.',
    marks: 2,
    figure: 'circle',
    working: ['180 − 110', '= 70°'],
    correction: 'Half of it: 55°',
  },
  {
    stem: 'The first four terms of a sequence are 7, 11, 15 and 19. Find an expression for term number n.',
    marks: 2,
    working: ['goes up by 4', '4n + 3'],
  },
  {
    stem: 'A train travels 189 km in 2 hours 15 minutes. Work out its average speed in kilometres per hour.',
    marks: 3,
    working: ['189 ÷ 2.15 = 87.9'],
    correction: '2.25 hours: 84',
  },
  {
    stem: 'Solve the inequality 7 − 2x > 15.',
    marks: 2,
    working: ['−2x > 8', 'x > −4'],
    correction: 'Flip it: x < −4',
  },
  {
    stem: 'The bar chart shows how many books 20 students read in May. Work out the mean.',
    marks: 3,
    figure: 'bars',
    working: ['3 + 14 + 18 + 16', '51 ÷ 20 = 2.55'],
  },
  {
    stem: 'What is 0.000 45 multiplied by 2000?',
    marks: 1,
    options: ['0.09', '0.9', '9', '90'],
    working: ['B'],
  },
];
