import type * as en from '../en/panchang';

const list = (names: string): string[] => names.split(/\s+/);

export const panchang: typeof en.panchang = {
  title: 'पंचांग',
  open: 'पूरा पंचांग',
  limbs: 'पाँच अंग',
  sunAndMoon: 'सूर्य और चंद्र',
  monthAndYear: 'मास और संवत',
  tithi: 'तिथि',
  paksh: 'पक्ष',
  nakshatra: 'नक्षत्र',
  yog: 'योग',
  karan: 'करण',
  weekday: 'वार',
  sunrise: 'सूर्योदय',
  sunset: 'सूर्यास्त',
  moonrise: 'चंद्रोदय',
  noMoonrise: 'अगले सूर्योदय तक नहीं',
  purnimanta: 'मास (पूर्णिमांत)',
  amanta: 'मास (अमांत)',
  vikram: 'विक्रम संवत',
  shaka: 'शक संवत',
  seeMuhurat: 'इस दिन के मुहूर्त',
  until: (time) => `${time} तक`,
  ended: (time) => `सूर्योदय की तिथि; ${time} पर समाप्त`,
  then: (name) => `फिर ${name}`,
  running: (name, time) => `अभी ${name}, ${time} तक`,
  adhik: (month) => `अधिक ${month}`,
  kshaya: (first, second) => `${first}–${second} (क्षय)`,
  pakshName: (paksh) => `${paksh} पक्ष`,
  pakshas: { Shukla: 'शुक्ल', Krishna: 'कृष्ण' },
  purnima: 'पूर्णिमा',
  amavasya: 'अमावस्या',
  tithis: list('प्रतिपदा द्वितीया तृतीया चतुर्थी पंचमी षष्ठी सप्तमी अष्टमी नवमी दशमी एकादशी द्वादशी त्रयोदशी चतुर्दशी'),
  nakshatras: list(`अश्विनी भरणी कृत्तिका रोहिणी मृगशिरा आर्द्रा पुनर्वसु पुष्य आश्लेषा मघा पूर्वाफाल्गुनी उत्तराफाल्गुनी
    हस्त चित्रा स्वाति विशाखा अनुराधा ज्येष्ठा मूल पूर्वाषाढ़ा उत्तराषाढ़ा श्रवण धनिष्ठा शतभिषा पूर्वाभाद्रपद
    उत्तराभाद्रपद रेवती`),
  yogs: list(`विष्कंभ प्रीति आयुष्मान सौभाग्य शोभन अतिगंड सुकर्मा धृति शूल गंड वृद्धि ध्रुव व्याघात हर्षण वज्र सिद्धि
    व्यतीपात वरीयान परिघ शिव सिद्ध साध्य शुभ शुक्ल ब्रह्म इंद्र वैधृति`),
  firstKaran: 'किंस्तुघ्न',
  cyclingKarans: [...list('बव बालव कौलव तैतिल गर वणिज'), 'विष्टि (भद्रा)'],
  lastKarans: list('शकुनि चतुष्पाद नाग'),
  months: list('चैत्र वैशाख ज्येष्ठ आषाढ़ श्रावण भाद्रपद आश्विन कार्तिक मार्गशीर्ष पौष माघ फाल्गुन'),
};
