import type * as en from '../en/family';

export const family: typeof en.family = {
  title: 'परिवार की तिथियाँ',
  type: 'परिवार',
  kinds: { shraddh: 'श्राद्ध', birthday: 'जन्मतिथि', anniversary: 'वर्षगाँठ' },
  pitruPakshaShraddh: 'पितृ पक्ष का श्राद्ध',
  aparahna: 'अपराह्न काल',
  deleted: (name) => `हटा दिया: ${name}`,
  full: (most) => `परिवार की अधिकतम ${most} तिथियाँ रखी जा सकती हैं। नई जोड़ने के लिए कोई एक हटाएँ।`,
};
