import type { Ports } from '../stack/addresses';
import { emulatorServer } from '../stack/emulator-server';
import { playChat, type ChatScript } from './chat-script';
import type { SeededCompany, SeededEmployee } from './company';
import { KITCHEN_DRAWING } from './kitchen-drawing';

const HOUR = 60;
const DAY = 24 * HOUR;

const PRICES = 'Item,Finish,Price\nBase unit 600,Sage,18400\nWall unit 600,Oak,14900\n';

type Staff = Record<'vera' | 'anna' | 'boris' | 'dina' | 'egor', SeededEmployee>;

function scripts({ vera, anna, boris, dina, egor }: Staff): ChatScript[] {
  return [
    {
      name: 'Sales floor',
      members: [vera, anna, boris, dina],
      behind: [anna],
      lines: [
        {
          from: vera,
          minutesAgo: DAY + 3 * HOUR,
          text: 'New prices start on Monday. Quotes sent before then keep the old ones.',
          file: { type: 'file', name: 'Spring prices.csv', content: PRICES },
          reactions: [['👍', anna, boris, dina]],
        },
        {
          from: boris,
          minutesAgo: DAY + 2 * HOUR,
          text: 'For how long?',
          answers: 'keep the old ones',
          quoting: true,
        },
        { from: vera, minutesAgo: DAY + 2 * HOUR - 4, text: 'Fourteen days from the quote.' },
        {
          from: dina,
          minutesAgo: 52,
          text: 'The Petrovs approved the kitchen!',
          file: { type: 'image', name: 'Petrov kitchen.svg', content: KITCHEN_DRAWING },
          reactions: [['❤️', vera, anna]],
        },
        { from: anna, minutesAgo: 48, text: 'Beautiful. Sage and oak is the one to show.' },
        { from: boris, minutesAgo: 14, text: 'Can anyone take my calls from 3 to 4?' },
        { from: boris, minutesAgo: 13, text: 'I am measuring an office.' },
      ],
    },
    {
      name: 'Deliveries',
      members: [egor, vera, anna, boris, dina],
      lines: [
        { from: egor, minutesAgo: 2 * DAY, text: 'The second van is back from the garage.' },
        { from: anna, minutesAgo: 5 * HOUR, text: 'Is there room for a wardrobe on Thursday?' },
        {
          from: egor,
          minutesAgo: 5 * HOUR - 9,
          text: 'Yes, after 2. Ask whether they have a goods lift.',
          answers: 'room for a wardrobe',
          reactions: [['🙏', anna]],
        },
      ],
    },
    {
      members: [vera, anna],
      lines: [
        { from: anna, minutesAgo: 95, text: 'The hotel wants 12% off on forty desks. May I?' },
        { from: vera, minutesAgo: 90, text: 'Offer 10% and free assembly.' },
        { from: anna, minutesAgo: 31, text: 'They agreed. Contract goes out today.' },
      ],
    },
    {
      members: [boris, anna],
      behind: [anna],
      lines: [
        { from: anna, minutesAgo: DAY + HOUR, text: 'Do you still have the walnut samples?' },
        { from: boris, minutesAgo: DAY, text: 'Left them on your desk.' },
      ],
    },
    {
      members: [dina, vera],
      behind: [vera],
      lines: [{ from: dina, minutesAgo: 25, text: 'Could I swap Friday for Saturday this week?' }],
    },
  ];
}

export async function seedChats(ports: Ports, { employees }: SeededCompany): Promise<void> {
  for (const script of scripts(employees as Staff)) await playChat(emulatorServer(ports), script);
}
