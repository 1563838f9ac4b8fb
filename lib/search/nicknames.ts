// What people call these days at home, beyond the names that feeds use. Only search reads them.
import type { MonthlyVrat, ObservanceKey } from '@/lib/rules';

export const FESTIVAL_NICKNAMES: Partial<Record<ObservanceKey, string[]>> = {
  'makar-sankranti': ['uttarayan', 'khichdi', 'sakrant', 'उत्तरायण', 'खिचड़ी'],
  'vasant-panchami': ['saraswati puja', 'बसंत पंचमी', 'सरस्वती पूजा'],
  'chaitra-navratri': ['navratra', 'नवरात्र'],
  'sharad-navratri': ['navratra', 'ghatasthapana', 'नवरात्र', 'घटस्थापना'],
  'durga-ashtami': ['durga puja', 'दुर्गा पूजा'],
  'raksha-bandhan': ['राखी'],
  janmashtami: ['krishna jayanti', 'कृष्ण जन्माष्टमी'],
  'ganesh-chaturthi': ['ganpati', 'गणपति'],
  'pitru-paksha': ['pitra paksh', 'kanagat', 'कनागत'],
  dussehra: ['विजयादशमी'],
  'karwa-chauth': ['karwa choth'],
  'narak-chaturdashi': ['roop chaudas', 'छोटी दिवाली', 'रूप चौदस'],
  diwali: ['lakshmi puja', 'laxmi puja', 'लक्ष्मी पूजा'],
  'bhai-dooj': ['bhau beej', 'भैया दूज'],
  chhath: ['chath', 'chhath puja', 'छठ पूजा'],
  'devutthana-ekadashi': ['देवउठनी एकादशी'],
  'akshaya-tritiya': ['आखा तीज'],
};

export const VRAT_NICKNAMES: Partial<Record<MonthlyVrat, string[]>> = {
  ekadashi: ['gyaras', 'agiyaras', 'ग्यारस'],
  pradosh: ['pradosh vrat', 'pradosham', 'trayodashi', 'प्रदोष व्रत', 'त्रयोदशी'],
  sankashti: ['sankatahara chaturthi'],
  'masik-shivaratri': ['masik shivratri'],
  purnima: ['poonam', 'pournami', 'purnmasi', 'full moon', 'पूनम', 'पूर्णमासी'],
  amavasya: ['amavas', 'new moon', 'अमावस'],
  'sawan-somvar': ['shravan somvar', 'श्रावण सोमवार'],
};
