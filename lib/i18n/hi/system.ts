import type * as en from '../en/system';

export const system: typeof en.system = {
  appName: 'पंचांग मुहूर्त',
  locationPrompt: 'सूर्योदय और पंचांग का हर समय आपके स्थान पर निर्भर है। आपका स्थान इसी फ़ोन में रहता है।',
  motionPrompt: 'पंचांग मुहूर्त आपकी गतिविधि न कभी पढ़ता है, न उसकी अनुमति माँगता है।',
  widgetName: 'पंचांग',
  widgetDescription: 'आज की तिथि, व्रत और राहुकाल',
};
