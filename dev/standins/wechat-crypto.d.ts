declare module 'wechat-crypto' {
  export default class WechatCrypto {
    constructor(token: string, encodingAesKey: string, appId: string);
    encrypt(text: string): string;
    getSignature(timestamp: string, nonce: string, encrypted: string): string;
  }
}
