import type * as en from '../en/today';

export const dayBar: typeof en.dayBar = {
  shortNames: { rahukaal: 'राहु', yamaganda: 'यमगंड', gulika: 'गुलिक' },
  beforeSunrise: 'अभी सूर्योदय नहीं हुआ है',
  afterSunset: 'सूर्यास्त हो चुका है',
};

export const today: typeof en.today = {
  samvat: (year) => `संवत\u00a0${year}`,
  also: (names, more) => `आज ये भी: ${names}${more > 0 ? ` और ${more} अन्य` : ''}`,
  nakshatraNow: 'अभी का नक्षत्र',
};
