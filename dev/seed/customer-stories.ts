import type { Identity } from '../../functions/src/inbox/thread';

/** Minutes ago, who acts (an employee's login name, or `customer`), and what they say or do. */
type Beat = [
  minutesAgo: number,
  who: string,
  what: string | { does: 'take' | 'close' } | { does: 'transfer'; to: string; note: string },
];

export interface Exchange extends Omit<Identity, 'companyId'> {
  subject?: string;
  claimedEmail?: string;
  beats: Beat[];
}

export interface Story {
  name: string;
  phone?: string;
  exchanges: Exchange[];
}

const [HOUR, DAY] = [60, 24 * 60];
const [TAKE, CLOSE] = [{ does: 'take' }, { does: 'close' }] as const;

export const STORIES: Story[] = [
  {
    name: 'Maria Ivanova',
    phone: '+7 916 555-01-42',
    exchanges: [
      {
        channel: 'email',
        address: 'maria.ivanova@example.com',
        subject: 'Oak dining table, 180 cm',
        beats: [
          [3 * DAY, 'customer', 'Hello! Can the Fjord table be made 180 cm long, in smoked oak?'],
          [3 * DAY - 9, 'anna', TAKE],
          [3 * DAY - 14, 'anna', 'It can, Maria. It would be 86,400 ₽ and ready in three weeks.'],
          [3 * DAY - 50, 'customer', 'Lovely, please go ahead.'],
          [3 * DAY - 55, 'anna', 'Done. Your order number is 4821.'],
          [3 * DAY - 56, 'anna', CLOSE],
        ],
      },
      {
        channel: 'max',
        address: '70142',
        beats: [
          [52, 'customer', 'Anna, could I add six chairs to order 4821?'],
          [50, 'anna', TAKE],
          [48, 'anna', 'Of course. Linen seats or leather?'],
          [7, 'customer', 'Linen, in the sand colour'],
          [6, 'customer', 'Will they arrive together with the table?'],
        ],
      },
    ],
  },
  {
    name: 'Pavel Smirnov',
    phone: '+7 903 555-01-17',
    exchanges: [
      {
        channel: 'max',
        address: '70117',
        beats: [
          [18, 'customer', 'The wardrobe came today, but one hinge is missing'],
          [16, 'customer', 'The fitter is here until five. Can you get one to us?'],
        ],
      },
    ],
  },
  {
    name: 'Olga Petrova',
    phone: '+7 495 555-01-88',
    exchanges: [
      {
        channel: 'email',
        address: 'o.petrova@birchhotel.example',
        subject: 'Quote for 24 guest rooms',
        beats: [
          [
            DAY + 3 * HOUR,
            'customer',
            'We are refitting 24 rooms in May. Could you quote for beds, bedside tables and desks?',
          ],
          [DAY + 2 * HOUR, 'anna', TAKE],
          [
            DAY + 110,
            'anna',
            {
              does: 'transfer',
              to: 'boris',
              note: 'A trade order. She needs the quote by Friday.',
            },
          ],
          [DAY + HOUR, 'boris', 'Thank you, Olga. Are all 24 rooms the same size?'],
          [41, 'customer', 'Twenty are. The other four are suites and need king-size beds.'],
        ],
      },
    ],
  },
  {
    name: 'Dmitry Kuznetsov',
    phone: '+7 921 555-01-63',
    exchanges: [
      {
        channel: 'web',
        address: 'seeded-visitor-dmitry',
        claimedEmail: 'dmitry.k@example.com',
        beats: [
          [3 * HOUR, 'customer', 'Do you deliver to Saint Petersburg?'],
          [3 * HOUR - 1, 'dina', TAKE],
          [3 * HOUR - 2, 'dina', 'We do, every Tuesday and Friday. Assembly is included.'],
        ],
      },
    ],
  },
  {
    name: '',
    exchanges: [
      {
        channel: 'web',
        address: 'seeded-visitor-nameless',
        beats: [[2, 'customer', 'Is the showroom open on Sunday?']],
      },
    ],
  },
  {
    name: 'Елена Васильева',
    exchanges: [
      {
        channel: 'email',
        address: 'e.vasileva@example.org',
        subject: 'Счёт на стеллажи',
        beats: [
          [95, 'customer', 'Добрый день! Пришлите, пожалуйста, счёт на четыре стеллажа «Норд».'],
        ],
      },
    ],
  },
  {
    name: 'Artem Fedorov',
    exchanges: [
      {
        channel: 'web',
        address: 'seeded-visitor-artem',
        beats: [
          [2 * DAY, 'customer', 'What should I use on an oiled ash top?'],
          [2 * DAY - 3, 'egor', TAKE],
          [2 * DAY - 5, 'egor', 'A damp cloth day to day, and hard wax oil twice a year.'],
          [2 * DAY - 8, 'customer', 'Thanks a lot!'],
          [2 * DAY - 9, 'egor', CLOSE],
        ],
      },
    ],
  },
  { name: 'Sergey Morozov', phone: '+7 926 555-01-29', exchanges: [] },
  { name: 'Irina Zaitseva', phone: '+7 905 555-01-34', exchanges: [] },
  { name: 'Kirill Belov', phone: '+7 911 555-01-56', exchanges: [] },
  { name: 'Tatiana Kim', phone: '+7 495 555-01-71', exchanges: [] },
  { name: 'Roman Titov', phone: '+7 985 555-01-93', exchanges: [] },
  { name: 'Alla Nikitina', phone: '+7 812 555-01-25', exchanges: [] },
  { name: 'Timur Aliev', phone: '+7 917 555-01-68', exchanges: [] },
];
