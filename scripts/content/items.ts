import {
  ACCENT,
  BOTTOM,
  columns,
  edges,
  heading,
  label,
  LEFT,
  line,
  RIGHT,
  table,
  times,
  TOP,
  WIDTH,
  words,
  type Item,
  type Mark,
} from './marks';

type Section = readonly [title: string, text: string];

/** A page of short sections, with room at the right for notes. */
const chapter = (title: string, hint: string, sections: readonly Section[]): Item['pages'][number] => ({
  marks: [
    ...heading(title, hint),
    line([LEFT + 360, TOP], [LEFT + 360, BOTTOM]),
    ...sections.flatMap(([name, text], at) => [
      label(name, [LEFT, TOP + at * 165], 340),
      words(text, [LEFT, TOP + at * 165 + 24], { size: 13, w: 340 }),
    ]),
  ],
});

const copies = (count: number, marks: readonly Mark[]): Item['pages'] => times(count, () => ({ marks }));

function perspective(vanishingXs: readonly number[]): Mark[] {
  const horizon = (TOP + BOTTOM) / 2;
  const ends: [number, number][] = [
    ...edges(LEFT, RIGHT, 8).flatMap((x): [number, number][] => [
      [x, TOP],
      [x, BOTTOM],
    ]),
    ...edges(TOP, BOTTOM, 9)
      .slice(1, -1)
      .flatMap((y): [number, number][] => [
        [LEFT, y],
        [RIGHT, y],
      ]),
  ];
  return [
    ...vanishingXs.flatMap((x) =>
      ends
        .filter(([endX]) => endX !== x || x === LEFT + WIDTH / 2)
        .map((end) => line([x, horizon], end, { width: 0.5 })),
    ),
    line([LEFT, horizon], [RIGHT, horizon], { color: ACCENT }),
  ];
}

const storyboard = times(6, (at) => {
  const [x, y, w] = [LEFT + (at % 2) * (WIDTH / 2 + 10), TOP + Math.floor(at / 2) * 228, WIDTH / 2 - 10];
  const bottom = y + (w * 9) / 16;
  return [
    ...table([x, x + w], [y, bottom]),
    ...[24, 46, 68].map((down) => line([x, bottom + down], [x + w, bottom + down])),
  ];
}).flat();

function habitGrid(): Mark[] {
  const ys = edges(TOP + 80, BOTTOM, 31);
  return [
    ...table(edges(LEFT + 28, RIGHT, 8), [TOP, ...ys]),
    ...times(31, (at) => words(String(at + 1), [LEFT, ys[at] + 2], { size: 10, w: 26 })),
  ];
}

export const ITEMS: readonly Item[] = [
  {
    category: 'books',
    title: 'Notes worth keeping',
    description: 'A two-page guide to taking and reviewing notes, with a margin to write in.',
    pages: [
      chapter('While you listen', 'Use the margin to try each idea as you read.', [
        [
          'Start with a question',
          'Write the date, the topic and one thing that you want to know by the end. A question tells you which remarks to keep and which to let go.',
        ],
        [
          'Use your own words',
          'You cannot write as fast as someone speaks, so do not try. Wait for the end of a thought, then put it in one line. Copy exactly only definitions, figures and names.',
        ],
        [
          'Leave room',
          'Keep a third of the page empty, and skip a line between ideas. Corrections and examples arrive later, and belong beside what they explain.',
        ],
        [
          'Keep three signs',
          'Use a star for what matters, a question mark for what you did not follow, and a box for what you must do. With more signs than that, you will forget what they mean.',
        ],
      ]),
      chapter('Afterwards', 'Ten minutes on the same day is enough.', [
        [
          'Mend the gaps',
          'Go to each question mark while you still remember the context. Look it up, or write down whom you will ask.',
        ],
        [
          'Sum it up',
          'Close the notebook and write three sentences about what you heard. Then open it, and add what you missed in another colour.',
        ],
        [
          'Turn headings into questions',
          'Beside each section, write the question that it answers. To review, cover the section and answer aloud before you look.',
        ],
        [
          'Come back',
          'Return after a day, a week and a month. Spend the time on the questions that you got wrong, and let the easy ones rest.',
        ],
      ]),
    ],
  },
  {
    category: 'books',
    title: 'Clearer handwriting',
    description: 'Four short lessons, followed by ruled practice pages.',
    pages: [
      chapter('Clearer handwriting', 'Take one lesson a day, and practise it for five minutes.', [
        [
          'Loosen your grip',
          'Hold the pen just firmly enough that it does not slip. Fill a line with large loops, moving from the elbow, then a line with small ones.',
        ],
        [
          'Keep one height',
          'The bodies of a, c, e, m, n and o should all be equally tall. Write "common names" until a ruler would touch the top of every letter.',
        ],
        [
          'Keep one slant',
          'Any slant reads well if it never changes. Write "little hill", extend each upright stroke, and see whether the lines run side by side.',
        ],
        [
          'Close and space',
          'An open a reads as u, and an open d as cl. Close every bowl, and leave the width of an o between words. Only then speed up.',
        ],
      ]),
      ...copies(2, [
        ...heading('Practice', 'Small letters reach the dashed line, and tall ones the line above it.'),
        ...times(13, (row) => {
          const y = TOP + row * 52;
          return [
            line([LEFT, y], [RIGHT, y]),
            line([LEFT, y + 16], [RIGHT, y + 16], { dash: 'dashed' }),
            line([LEFT, y + 32], [RIGHT, y + 32], { color: ACCENT }),
          ];
        }).flat(),
      ]),
    ],
  },
  {
    category: 'planners',
    title: 'Habit tracker',
    description: 'Three undated months, with eight habits on each.',
    pages: copies(3, [
      ...heading('Habits', 'Name a habit at the top of each column, and tick each day that you keep it.'),
      ...habitGrid(),
    ]),
  },
  {
    category: 'planners',
    title: 'Meal planner',
    description: 'Four undated weeks of meals and shopping.',
    pages: copies(4, [
      ...heading('Meals for the week', 'A row for each day. Note what you need to buy as you go.'),
      ...columns(['Day', 'Breakfast', 'Lunch', 'Dinner', 'To buy'], 7),
    ]),
  },
  {
    category: 'drawing',
    title: 'Perspective grids',
    description: 'One-point and two-point guides to draw over.',
    pages: [
      {
        marks: [
          ...heading(
            'One-point perspective',
            'Edges that run away from you meet in the middle of the horizon.',
          ),
          ...perspective([LEFT + WIDTH / 2]),
        ],
      },
      {
        marks: [
          ...heading(
            'Two-point perspective',
            'Start with an upright edge, and follow the guides to both sides.',
          ),
          ...perspective([LEFT, RIGHT]),
        ],
      },
    ],
  },
  {
    category: 'drawing',
    title: 'Storyboard',
    description: 'Four pages of six 16:9 frames, with lines for action and dialogue.',
    pages: copies(4, [
      ...heading('Storyboard', 'One shot in each frame. Write the action and the sound beneath it.'),
      ...storyboard,
    ]),
  },
  {
    category: 'study',
    title: 'Vocabulary book',
    description: 'Sixty words, each with its meaning and an example.',
    pages: copies(4, [
      ...heading('Vocabulary', 'Write an example of your own: it is easier to recall than a borrowed one.'),
      ...columns(['Word', 'Meaning', 'Example'], 15),
    ]),
  },
  {
    category: 'study',
    title: 'Exam revision',
    description: 'A review schedule and a log of mistakes, then Cornell pages.',
    pages: [
      {
        marks: [
          ...heading(
            'Review schedule',
            'Write the date of each review, and tick it once you can explain the topic unaided.',
          ),
          ...columns(['Topic', 'Learned', 'Next day', 'Next week', 'Next month'], 16),
        ],
      },
      {
        marks: [
          ...heading('Mistakes', 'Before the exam, answer each of these again.'),
          ...columns(['Question', 'What went wrong', 'The right way'], 8),
        ],
      },
      ...times(3, () => ({ paper: 'cornell' as const, marks: [] })),
    ],
  },
];
