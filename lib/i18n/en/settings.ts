export const settings = {
  language: 'Language',
  place: 'City or location',
  calendar: 'Festival calendar',
  about: 'About',
  aboutSections: [
    [
      'Please confirm',
      'Times come from simplified astronomy and ritual rules, and may differ by place, tradition and local practice. Confirm important timings with your pandit.',
    ],
    [
      'Conventions',
      'All times are in IST. A day runs from sunrise to sunrise, and takes the tithi at sunrise. Sunrise is when the Sun’s upper edge appears. The ayanamsa is Lahiri. Months are named as in your state, unless you choose otherwise. In India, festival dates are worked for New Delhi, and abroad for your place. Timings and monthly vrats are always for your place.',
    ],
    [
      'Privacy',
      'There is no account, and no personal data is collected or shared. Your location is rounded to about a kilometre and stays on this phone. Family names leave it only when you send them yourself. The app goes online only when you refresh the festival calendar, and sends nothing about you.',
    ],
    [
      'Credits',
      'Cities: GeoNames (CC BY 4.0). Festival feed: calendar-bharat by Jayant Navrange (CC BY-SA 4.0). Sun and Moon: VSOP87 and ELP/MPP02, Paris Observatory. Typeface: Noto Sans Devanagari (OFL). Photographs are credited where they appear. The Hindi and the festival accounts are model-written, and the drawings are model-drawn.',
    ],
  ],
};
