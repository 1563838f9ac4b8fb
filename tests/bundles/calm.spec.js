import { expect } from '@playwright/test';
import { test } from './phone';

const ANSWER = /^(Good|Best to wait|Neutral) until|तक (शुभ|सामान्य|नया काम)/;

/** Each has the tithi and what the day is, in English and in Hindi. */
const DAYS = {
  '2027-01-06 09:00': [/^(Krishna Chaturdashi|कृष्ण चतुर्दशी)$/],
  '2027-01-18 19:00': [/^(Shukla Dashami|शुक्ल दशमी)$/, /Putrada|पुत्रदा/],
  '2027-01-19 07:00': [/^(Shukla Ekadashi|शुक्ल एकादशी)$/, /Putrada|पुत्रदा/],
  '2027-01-19 09:00': [/^(Shukla Ekadashi|शुक्ल एकादशी)$/, /Putrada|पुत्रदा/],
  '2027-03-07 00:20': [/^(Krishna Chaturdashi|कृष्ण चतुर्दशी)$/, /Maha Shivaratri|महाशिवरात्रि/],
  '2027-07-31 00:20': [/^(Krishna Trayodashi|कृष्ण त्रयोदशी)$/, /Sawan Shivaratri|सावन शिवरात्रि/],
  '2027-08-02 16:00': [/^(Amavasya|अमावस्या)$/, /Solar eclipse|सूर्य ?ग्रहण/],
  '2027-10-18 19:00': [/^(Krishna Tritiya|कृष्ण तृतीया)$/, /Karwa Chauth|करवा चौथ/],
  '2027-10-26 09:00': [/^(Krishna Dwadashi|कृष्ण द्वादशी)$/, /Rama Ekadashi|रमा एकादशी/],
  '2027-10-29 19:30': [/^(Amavasya|अमावस्या)$/, /Diwali|दीपावली|दिवाली/],
};

for (const language of ['en', 'hi']) {
  for (const [at, facts] of Object.entries(DAYS)) {
    test(`Today answers in one small screenful at ${at}, in ${language}`, async ({ open }) => {
      const phone = await open('/', at, { settings: { language }, device: { width: 360, height: 640 } });
      for (const fact of [...facts, ANSWER]) expect(phone.textsInView()).toContainEqual(expect.stringMatching(fact));
    });
  }
}
