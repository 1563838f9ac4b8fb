import type { MonthlyVrat, MonthSystem, Tradition } from '@/lib/rules';

export const tradition = {
  title: 'My tradition',
  ekadashi: 'Ekadashi tradition',
  both: 'Show both',
  names: { smarta: 'Smarta', vaishnava: 'Vaishnava', iskcon: 'ISKCON' } satisfies Record<Tradition, string>,
  labels: { smarta: 'Smarta (householders)', vaishnava: 'Vaishnava', iskcon: 'ISKCON' } satisfies Record<
    Tradition,
    string
  >,
  meanings: {
    both: 'Where the Smarta and Vaishnava days differ, both are shown.',
    smarta: 'Most householders’ rule. It also decides the day of Janmashtami.',
    vaishnava: 'The fast waits a day when Dashami reaches into the 96 minutes before sunrise.',
    iskcon: 'As Vaishnava, with the Mahadwadashis, and Paran within the first third of the day.',
  } satisfies Record<Tradition | 'both', string>,
  months: 'Month names',
  byPlace: 'As in my state',
  systems: { purnimanta: 'Purnimanta', amanta: 'Amanta' } satisfies Record<MonthSystem, string>,
  systemMeanings: {
    purnimanta: 'Purnimanta: a month ends on Purnima, as in the north.',
    amanta: 'Amanta: a month ends on Amavasya, as in the west and south.',
  } satisfies Record<MonthSystem, string>,
  vratsKept: 'Monthly vrats that I keep',
  vratsKeptHint: 'These appear in Coming up, reminders and the widget. The calendar shows all.',
  noneKept: 'None',
  vrats: {
    ekadashi: 'Ekadashi',
    pradosh: 'Pradosh',
    sankashti: 'Sankashti Chaturthi',
    'masik-shivaratri': 'Masik Shivaratri',
    purnima: 'Purnima',
    amavasya: 'Amavasya',
    'vinayaka-chaturthi': 'Vinayaka Chaturthi',
    sankranti: 'Sankranti',
    'sawan-somvar': 'Sawan Somvar',
  } satisfies Record<MonthlyVrat, string>,
  vratMeanings: {
    ekadashi: 'The 11th tithi of each paksh, for Vishnu',
    pradosh: 'The 13th tithi of each paksh, for Shiva',
    sankashti: 'Krishna Chaturthi, for Ganesh, until moonrise',
    'masik-shivaratri': 'Krishna Chaturdashi, for Shiva',
    purnima: 'The full moon’s fast',
    amavasya: 'The new moon, for the ancestors',
    'vinayaka-chaturthi': 'Shukla Chaturthi, for Ganesh',
    sankranti: 'The Sun’s entry into each sign',
    'sawan-somvar': 'The Mondays of Shravan, for Shiva',
  } satisfies Record<MonthlyVrat, string>,
};
