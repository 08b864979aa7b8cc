// Moment publishes no types for its locale files.
declare module 'moment/locale/zh-cn';
