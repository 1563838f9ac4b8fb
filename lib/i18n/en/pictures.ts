export const pictures = {
  photograph: 'Representative historical image',
  illustration: 'Illustration',
  subjects: {
    konark: 'Konark Sun Temple',
    'mysore-palace': 'Mysore Palace',
    'golden-temple': 'Golden Temple, Amritsar',
    sanchi: 'Sanchi stupa',
  },
  publicDomain: 'public domain',
  credit: (author: string, licence: string): string => `Photo: ${author}, ${licence}`,
};
