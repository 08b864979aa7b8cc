import { faultOfCode, type ErrorClasses } from '../errorClasses';
import { ChannelFault } from '../fault';

const CLASSES: ErrorClasses = {
  staleToken: [40001, 40014, 42001],
  unreachable: [-1, 45009, 45011],
  windowClosed: [45015],
  allowanceUsed: [45047],
  recipientUnavailable: [40003, 43004, 43019, 48002, 70000],
  contentRefused: [45002, 44004, 40008, 40033, 47001],
  imageRefused: [40004, 40005, 40113, 40006, 40009, 45001, 41005, 40007],
  badCredentials: [40013, 40125, 40243, 41001],
  ipNotAllowed: [40164],
  notPermitted: [40200, 48001, 50001, 48004, 50002, 89501, 89503, 89506, 89507],
};

export function wechatFault(errcode: number, errmsg: string): ChannelFault {
  return faultOfCode(CLASSES, [errcode], errmsg) ?? new ChannelFault('refused', String(errcode));
}
