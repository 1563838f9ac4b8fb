import type * as en from '../en/calendar';

export const calendar: typeof en.calendar = {
  types: { vrat: 'व्रत', festival: 'पर्व', chhath: 'छठ' },
  filters: { all: 'सभी', vrat: 'व्रत', festival: 'पर्व' },
  show: 'दिखाएँ',
  upcoming: 'आने वाले व्रत और पर्व',
  nothing: 'यहाँ कुछ नहीं है। कोई और दिन या प्रकार चुनें।',
  notCovered: 'इस अवधि के पर्वों की जानकारी उपलब्ध नहीं है।',
  polar: 'जिन दिनों यहाँ सूर्योदय और सूर्यास्त नहीं होते, उनके व्रत सूची में नहीं हैं।',
  unknown: 'यह व्रत या पर्व कैलेंडर में नहीं है।',
  fromFeed: 'यह सार्वजनिक पर्व कैलेंडर में दर्ज है।',
  calculatedDate: (date) => `यह तारीख़ सार्वजनिक कैलेंडर की है। हमारी गणना से यह ${date} को है।`,
  feedDate: (date) => `सार्वजनिक कैलेंडर में यह ${date} को है। यहाँ की तारीख़ आपके शहर की गणना से है।`,
  timingsFor: (place) => `समय: ${place}`,
  begins: (tithi) => `${tithi} आरंभ`,
  ends: (tithi) => `${tithi} समाप्त`,
  sankranti: 'संक्रांति',
  moments: { moonrise: 'चंद्रोदय', pradosh: 'प्रदोष काल', nishita: 'निशीथ काल', sunset: 'सूर्यास्त', sunrise: 'सूर्योदय' },
  photograph: 'प्रतीकात्मक ऐतिहासिक चित्र',
  illustration: 'रेखाचित्र',
  publicDomain: 'सार्वजनिक डोमेन',
  photographs: {
    konark: 'कोणार्क सूर्य मंदिर',
    'mysore-palace': 'मैसूर महल',
    'golden-temple': 'स्वर्ण मंदिर, अमृतसर',
    sanchi: 'साँची स्तूप',
  },
  photographBy: (author, licence) => `चित्र: ${author}, ${licence}`,
  chhath: 'छठ पूजा',
  chhathHint: 'चारों दिन, अर्घ्य के समय के साथ',
  nextChhath: 'अगला छठ देखें',
  chhathSteps: ['नहाय-खाय', 'खरना', 'संध्या अर्घ्य', 'उषा अर्घ्य'],
  chhathDay: (step) => `${['पहला', 'दूसरा', 'तीसरा', 'चौथा'][step - 1]} दिन`,
};

export const ekadashi: typeof en.ekadashi = {
  vrat: 'व्रत',
  paran: 'पारण',
  householders: 'गृहस्थ',
  vaishnavas: 'वैष्णव',
  uncalculated: 'पारण का समय गणना से नहीं निकल सका; स्थानीय परंपरा का पालन करें।',
  customary: 'प्रचलित समय',
  window: 'पारण का समय',
};

export const refresh: typeof en.refresh = {
  action: 'पर्व कैलेंडर अपडेट करें',
  busy: 'अपडेट हो रहा है…',
  never: 'अभी तक अपडेट नहीं हुआ। पर्वों की गणना इसके बिना भी फ़ोन पर होती है।',
  last: (when) => `पिछला अपडेट: ${when}`,
  done: 'कैलेंडर अपडेट हो गया।',
  skipped: (count) => `पढ़ी न जा सकी प्रविष्टियाँ छोड़ दी गईं: ${count}।`,
  ambiguous: (count) => `इनमें से ${count} में दिन और महीने का क्रम स्पष्ट नहीं था।`,
  problems: {
    offline: 'ऑफ़लाइन – सहेजा हुआ कैलेंडर दिख रहा है।',
    'not-a-calendar': 'जवाब में कैलेंडर नहीं था; शायद वाई-फ़ाई में लॉगिन करना है। सहेजा हुआ कैलेंडर दिख रहा है।',
    'cut-off': 'जवाब अधूरा या ख़राब था। सहेजा हुआ कैलेंडर दिख रहा है।',
    'nothing-usable': 'जवाब में काम का कोई पर्व नहीं था। सहेजा हुआ कैलेंडर दिख रहा है।',
    'too-large': 'जवाब 1 एमबी से बड़ा था। सहेजा हुआ कैलेंडर दिख रहा है।',
    'too-many': 'जवाब में 5,000 से ज़्यादा प्रविष्टियाँ थीं। सहेजा हुआ कैलेंडर दिख रहा है।',
  },
};
