import { celadonCups, clayTeapot, kettle, teaTin } from './pictures';

export interface Product {
  name: string;
  chineseName: string;
  about: string;
  price: string;
  ground: string;
  picture: string;
}

export const TEAS: Product[] = [
  {
    name: 'Dragon Well',
    chineseName: '西湖龙井',
    about: 'Pan-fired green tea from the first spring picking. Chestnut and sweet grass.',
    price: '¥168 · 100 g',
    ground: '#dfe6cd',
    picture: teaTin('#4f7d55', '#c9c25c', '龙'),
  },
  {
    name: 'Big Red Robe',
    chineseName: '大红袍',
    about: 'Charcoal-roasted oolong from the Wuyi cliffs. Cocoa, stone and orchid.',
    price: '¥228 · 100 g',
    ground: '#f0dcc9',
    picture: teaTin('#a8452f', '#a4502a', '岩'),
  },
  {
    name: 'Silver Needle',
    chineseName: '白毫银针',
    about: 'Sun-dried buds from Fuding. Melon, hay and a long, soft finish.',
    price: '¥198 · 50 g',
    ground: '#dfe4e4',
    picture: teaTin('#6b8490', '#e8d68c', '白'),
  },
];

export const TEAWARE: Product[] = [
  {
    name: 'Yixing teapot',
    chineseName: '紫砂壶',
    about: 'Unglazed purple clay that improves with every brew. Holds 180 ml.',
    price: '¥460',
    ground: '#eadbc4',
    picture: clayTeapot(),
  },
  {
    name: 'Celadon cups',
    chineseName: '青瓷杯',
    about: 'Three tasting cups from the Longquan kilns, in a gift box.',
    price: '¥138',
    ground: '#e6e6d2',
    picture: celadonCups(),
  },
  {
    name: 'Gooseneck kettle',
    chineseName: '温控壶',
    about: 'Holds any temperature from 60 to 100 °C. In blue or white.',
    price: '¥399',
    ground: '#dde3e8',
    picture: kettle(),
  },
];
