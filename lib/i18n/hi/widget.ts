import type * as en from '../en';

export const widget: typeof en.widget = {
  setUp: 'अपना शहर चुनने के लिए पंचांग मुहूर्त खोलें।',
  more: (count) => `${count} अन्य`,
  updated: (when) => `अपडेट: ${when}`,
};
