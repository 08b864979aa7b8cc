import type { Channel } from '../../domain/fields';
import type { Story } from './story';

interface Recent extends Story {
  customer: string;
  channel: Channel;
  minutesAgo: number;
  /** Which of the demo's logins has it. Left out, the customer is waiting. */
  login?: number;
  ending?: 'autoClosed';
}

export const TODAY: Recent[] = [
  {
    customer: 'Noah Berg',
    channel: 'web',
    minutesAgo: 150,
    login: 1,
    ending: 'autoClosed',
    lines: [['customer', 'Is the white kettle coming back into stock?']],
  },
  {
    customer: '陈晓雨',
    channel: 'wechat',
    minutesAgo: 16,
    login: 0,
    tag: 'Damaged',
    lines: [
      ['customer', '你好，紫砂壶今天收到了，壶盖上有一道裂纹'],
      ['agent', '实在抱歉！麻烦您提供一下订单号，我马上为您处理。'],
      ['customer', 'TH-20871'],
      ['note', '老顾客，直接换新，不用等照片。'],
      ['agent', '查到了。我们今天就给您寄一把新的，原来那把不用寄回。'],
      ['customer', '太好了，周五之前能到吗？我要送人'],
    ],
  },
  {
    customer: 'Priya Nair',
    channel: 'app',
    minutesAgo: 19,
    login: 1,
    tag: 'Wholesale',
    lines: [
      [
        'customer',
        'I run a café and would like to serve your Big Red Robe. Do you sell by the kilo?',
      ],
      ['agent', 'We do. Let me bring in Mei, who looks after our trade customers.'],
      ['transfer', 'Café owner, wants a price by the kilo.'],
      ['agent', 'Hello Priya! From 2 kg it is ¥1,650 a kilo. Shall I send you a sample first?'],
    ],
  },
  {
    customer: 'Emma Clarke',
    channel: 'web',
    minutesAgo: 11,
    login: 1,
    tag: 'Delivery',
    lines: [
      ['customer', 'Hi, I put the wrong flat number on order TH-20914.'],
      ['agent', 'Hello Emma, it hasn’t left yet, so I can change it. What should it be?'],
      ['customer', 'Flat 12B, not 21B.'],
      ['customer', 'Sorry for the trouble!'],
    ],
  },
  {
    customer: '阿杰',
    channel: 'qq',
    minutesAgo: 14,
    login: 1,
    tag: 'Advice',
    lines: [
      ['customer', '温控壶能设到 85 度吗'],
      ['agent', '可以的，60 到 100 度都能设，还能保温。'],
    ],
  },
  {
    customer: '林海',
    channel: 'wechat',
    minutesAgo: 9,
    login: 2,
    tag: 'Invoice',
    lines: [
      ['customer', '上个月的订单还能补开发票吗？'],
      ['agent', '可以的，请把抬头和税号发给我。'],
      ['customer', '好，我问一下财务'],
    ],
  },
  {
    customer: '小鹿',
    channel: 'qq',
    minutesAgo: 6,
    lines: [['customer', '白毫银针和龙井哪个更适合冷泡？']],
  },
  {
    customer: 'Lucas Moreau',
    channel: 'web',
    minutesAgo: 4,
    lines: [
      ['customer', 'Hello! Can you add a handwritten card to a gift order?'],
      ['customer', 'It is for my mother’s birthday next week.'],
    ],
  },
  {
    customer: '赵一诺',
    channel: 'wechat',
    minutesAgo: 2,
    lines: [['customer', '刚下单忘记用优惠券了，可以退差价吗']],
  },
  {
    customer: 'Hana Sato',
    channel: 'app',
    minutesAgo: 1,
    lines: [['customer', 'My payment went through twice for order TH-20933.']],
  },
];
