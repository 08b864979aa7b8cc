import type { Story } from './story';

export const CHINESE_STORIES: Story[] = [
  {
    tag: 'Delivery',
    rating: { score: 5, comment: '回复很快' },
    lines: [
      ['customer', '你好，前天下单的龙井什么时候能到？'],
      ['agent', '您好，包裹已经到您所在的城市了，预计明天中午前送达。'],
      ['customer', '好的，谢谢'],
    ],
  },
  {
    tag: 'Refund',
    rating: { score: 4 },
    lines: [
      ['customer', '不小心拍了两份，我想申请退款谢谢'],
      ['agent', '没问题，第二份还没发货，已经帮您取消。退款会在 3 个工作日内原路退回。'],
    ],
  },
  {
    tag: 'Damaged',
    rating: { score: 5, comment: '处理得很干脆' },
    lines: [
      ['customer', '青瓷杯收到了，有一只杯口磕掉了一块'],
      ['agent', '实在抱歉！今天就给您补发一套，破损的不用寄回。'],
      ['note', '已提醒仓库给杯子加一层气泡膜。'],
      ['customer', '那太好了 👍'],
    ],
  },
  {
    tag: 'Invoice',
    lines: [
      ['customer', '可以开公司抬头的发票吗'],
      ['agent', '可以的。在订单详情页点击“申请发票”，填写抬头和税号就行。'],
    ],
  },
  {
    tag: 'Advice',
    rating: { score: 5 },
    lines: [
      ['customer', '想给长辈买点茶，他平时爱喝浓一点的，有推荐吗？'],
      ['agent', '推荐大红袍，炭焙的，滋味醇厚，也很耐泡。'],
      ['customer', '有礼盒吗'],
      ['agent', '有的，下单时勾选“礼品包装”，免费。'],
    ],
  },
  {
    tag: 'Wholesale',
    lines: [
      ['customer', '公司想订 80 份礼盒，有团购价吗？'],
      ['agent', '有的，我请负责团购的同事来和您对接。'],
      ['transfer', '80 份礼盒，需要报价。'],
      ['agent', '您好，50 份以上可以打八五折，还能免费印公司标志。'],
    ],
  },
  {
    tag: 'Delivery',
    rating: { score: 2, comment: '等了五天才收到' },
    lines: [
      ['customer', '物流三天没更新了，怎么回事'],
      ['agent', '抱歉让您久等。包裹在中转站滞留了，我已经催快递优先派送。'],
    ],
  },
];

export const ENGLISH_STORIES: Story[] = [
  {
    tag: 'Advice',
    rating: { score: 5, comment: 'It tastes completely different now.' },
    lines: [
      ['customer', 'My Dragon Well keeps coming out bitter. What am I doing wrong?'],
      ['agent', 'The water is probably too hot. Try 80 °C for one minute, with the lid off.'],
      ['customer', 'That did it, thank you!'],
    ],
  },
  {
    tag: 'Delivery',
    rating: { score: 4 },
    lines: [
      ['customer', 'Do you ship to Singapore?'],
      ['agent', 'We do. It takes 7 to 12 days, and is free from ¥199.'],
    ],
  },
  {
    tag: 'Refund',
    rating: { score: 3, comment: 'Fine, but the page should name the plug.' },
    lines: [
      ['customer', 'The kettle has a plug that I can’t use here. Can I get a refund?'],
      ['agent', 'Of course. I have emailed you a return label, and the refund follows in 3 days.'],
      ['note', 'Asked the shop team to name the plug on the product page.'],
    ],
  },
  {
    tag: 'Damaged',
    lines: [
      ['customer', 'The lid of my teapot arrived cracked.'],
      ['agent', 'I am sorry. Each lid is fitted to its pot, so we will replace both.'],
      ['transfer', 'Please arrange a replacement Yixing teapot.'],
      ['agent', 'Your new teapot leaves today. There is no need to return the first.'],
    ],
  },
  {
    tag: 'Advice',
    lines: [
      ['customer', 'How long does Silver Needle keep?'],
      ['agent', 'For years, if you keep it sealed, dry and out of the light. It mellows with age.'],
    ],
  },
];
