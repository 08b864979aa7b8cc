export const PUBLIC_PHRASES = [
  { shortcut: 'hi', text: 'Hello {customer}, this is {agent} at Teahouse. How can I help?' },
  { shortcut: 'nihao', text: '{customer}您好，我是茶舍客服{agent}，请问有什么可以帮您？' },
  { shortcut: 'order', text: 'Could you send me your order number? It starts with TH.' },
  { shortcut: 'dingdan', text: '麻烦您提供一下订单号（TH 开头），我马上为您查询。' },
  { shortcut: 'wait', text: 'One moment, please. I am checking that with the warehouse.' },
  { shortcut: 'shaodeng', text: '请稍等，我正在和仓库确认。' },
  {
    shortcut: 'photo',
    text: 'I am sorry about that. Could you send a photo of the item and its box?',
  },
  { shortcut: 'bye', text: 'Glad I could help. Enjoy your tea!' },
];

export const PERSONAL_PHRASES = [
  { shortcut: 'back', text: 'Thanks for waiting, {customer}. I have the answer now.' },
  { shortcut: 'genjin', text: '这个订单我会一直跟进，有消息第一时间告诉您。' },
];

export const PUBLIC_KNOWLEDGE = [
  {
    category: 'Delivery',
    title: 'Delivery times',
    body: 'Orders placed before 16:00 leave Hangzhou the same day. They take 1 to 3 days within mainland China and 7 to 12 days abroad. Delivery is free from ¥199.',
  },
  {
    category: 'Delivery',
    title: '发货与配送时效',
    body: '每天 16:00 前的订单当天从杭州发出，国内 1–3 天送达，海外 7–12 天。满 199 元包邮。',
  },
  {
    category: 'Returns',
    title: 'Returns and refunds',
    body: 'Unopened tea and unused teaware can be returned within 14 days. The refund goes to the original payment method within 3 working days of the parcel reaching us.',
  },
  {
    category: 'Returns',
    title: '破损包赔',
    body: '茶具在运输中破损的，请在签收后 48 小时内提供照片，我们会免费补发或全额退款，无需寄回。',
  },
  {
    category: 'Brewing',
    title: 'Brewing Dragon Well',
    body: 'Use 3 g of leaf for 150 ml of water at 80 °C. Steep for one minute with the lid off, and add 30 seconds for each further brew. Boiling water makes it bitter.',
  },
  {
    category: 'Brewing',
    title: 'Caring for a Yixing teapot',
    body: 'Rinse it with hot water only, never soap, and let it dry with the lid off. The clay takes up flavour, so keep each pot for one kind of tea.',
  },
  {
    category: 'Payment',
    title: '如何开具发票',
    body: '在订单详情页点击“申请发票”，填写抬头和税号。电子发票会在 1 个工作日内发到您的邮箱。',
  },
];

export const PERSONAL_KNOWLEDGE = [
  {
    category: 'Gifts',
    title: 'A gift for a beginner',
    body: 'I would choose Silver Needle with the celadon cups. The tea is hard to get wrong, and the cups come in a gift box with room for a card.',
  },
];
