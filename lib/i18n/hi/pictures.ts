import type * as en from '../en/pictures';

export const pictures: typeof en.pictures = {
  photograph: 'प्रतीकात्मक ऐतिहासिक चित्र',
  illustration: 'सांकेतिक चित्र',
  subjects: {
    konark: 'कोणार्क सूर्य मंदिर',
    'mysore-palace': 'मैसूर महल',
    'golden-temple': 'स्वर्ण मंदिर, अमृतसर',
    sanchi: 'साँची स्तूप',
  },
  publicDomain: 'सार्वजनिक डोमेन',
  credit: (author, licence) => `फ़ोटो: ${author}, ${licence}`,
};
