import type * as en from '../en/common';

export const app: typeof en.app = {
  name: ['पंचांग', 'मुहूर्त'],
  tabs: { today: 'आज', muhurat: 'मुहूर्त', festivals: 'पर्व', settings: 'सेटिंग' },
  back: 'वापस',
  close: 'बंद करें',
  done: 'ठीक है',
  undo: 'वापस लें',
  share: {
    action: 'साझा करें',
    clearWindows: 'शुभ समय',
    noClearWindow: 'इस दिन कोई शुभ समय नहीं है।',
    copied: 'कॉपी हो गया। इसे किसी संदेश में पेस्ट करें।',
    failed: 'साझा नहीं किया जा सका।',
  },
  backToToday: 'आज पर लौटें',
  disclaimer: 'सभी समय भारतीय मानक समय के अनुसार हैं। परंपराएँ अलग-अलग हैं: ज़रूरी समय अपने पंडित जी से पूछ लें।',
  farFromIndia: 'सभी समय भारतीय मानक समय के अनुसार हैं, आपके स्थानीय समय के अनुसार नहीं।',
  notFound: 'यह पृष्ठ मौजूद नहीं है।',
  ambiguousDate: 'इस तारीख़ में दिन और महीने का क्रम स्पष्ट नहीं है। इसे 2027-04-03 की तरह लिखें।',
  crashed: 'इस स्क्रीन पर कुछ गड़बड़ हो गई। आपकी सेटिंग और रिमाइंडर सुरक्षित हैं।',
  problems: {
    'invalid-date': 'यह तारीख़ सही नहीं है।',
    'date-out-of-range': 'केवल 1900 से 2100 तक की तारीख़ें देखी जा सकती हैं।',
    'invalid-place': 'यह स्थान सही नहीं है। कोई शहर चुनें।',
    'no-sunrise': 'इस दिन इस स्थान पर सूर्योदय और सूर्यास्त नहीं होते, इसलिए पंचांग नहीं बनता। कोई शहर चुनें।',
  },
};

const LATE_NIGHT_ENDS_AT = 4;
const months = 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' ');

export const dates: typeof en.dates = {
  today: 'आज',
  tomorrow: 'कल',
  weekdays: ['रविवार', 'सोमवार', 'मंगलवार', 'बुधवार', 'गुरुवार', 'शुक्रवार', 'शनिवार'],
  shortWeekdays: ['रवि', 'सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि'],
  months,
  shortMonths: months,
  periodOf: (hour) =>
    hour < LATE_NIGHT_ENDS_AT ? 'देर रात' : hour >= 20 ? 'रात' : hour < 12 ? 'सुबह' : hour < 16 ? 'दोपहर' : 'शाम',
  clock: (digits, period) => `${period} ${digits}`,
  clockRange: (from, to, period) => `${period} ${from} – ${to}`,
  // With a dash, the first time would seem to run into the second date's number.
  datedRange: (from, to) => `${from} से ${to} तक`,
  dated: (time, date) => `${date}, ${time}`,
  lateNightEndsAt: LATE_NIGHT_ENDS_AT,
  datedLateNight: (time, date) => `${date} की ${time}`,
  hours: (count) => `${count} ${count === 1 ? 'घंटा' : 'घंटे'}`,
  minutes: (count) => `${count} मिनट`,
  previousDay: 'पिछला दिन',
  nextDay: 'अगला दिन',
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  previousYear: 'पिछला वर्ष',
  nextYear: 'अगला वर्ष',
  pick: 'तारीख़ चुनें',
  pickTime: 'समय चुनें',
};

export const places: typeof en.places = {
  welcome: 'आज का पंचांग और काम शुरू करने का शुभ समय, आपके फ़ोन पर ही।',
  privacy: 'कोई खाता नहीं। आपकी कोई जानकारी फ़ोन से बाहर नहीं जाती।',
  chooseLanguage: 'अपनी भाषा चुनें',
  continue: 'आगे बढ़ें',
  continueWith: (name) => `${name} ही रखें`,
  chooseCity: 'अपना शहर चुनें',
  whyCity: 'सूर्योदय और उस पर आधारित सभी समय आपके स्थान पर निर्भर हैं।',
  change: (name) => `${name}। शहर बदलें`,
  search: 'शहर खोजें',
  noMatch: 'कोई शहर नहीं मिला। पास का बड़ा शहर खोजें, या अपना स्थान इस्तेमाल करें।',
  myLocation: 'मेरा स्थान',
  useMyLocation: 'मेरा स्थान इस्तेमाल करें',
  usingMyLocation: 'मेरा स्थान चुना हुआ है। फिर से खोजें',
  locating: 'आपका स्थान खोजा जा रहा है…',
  failures: {
    denied: 'स्थान की अनुमति नहीं मिली। सूची से शहर चुनें।',
    unavailable: 'आपका स्थान नहीं मिल सका। लोकेशन चालू करें, या सूची से शहर चुनें।',
    timeout: 'स्थान खोजने में बहुत देर लगी। फिर कोशिश करें, या सूची से शहर चुनें।',
    'no-sunrise': 'आज आपके स्थान पर सूर्योदय और सूर्यास्त नहीं होते, इसलिए पंचांग नहीं बनता। सूची से शहर चुनें।',
  },
};
