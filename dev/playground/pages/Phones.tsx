import type { VNode } from 'preact';
import type { PlaygroundFacts } from '../facts';
import { CustomerPhone, type PhoneOwner } from './CustomerPhone';
import { LockScreen } from './LockScreen';

const OWNERS: PhoneOwner[] = [
  {
    channel: 'wechat',
    title: 'WeChat',
    subtitle: 'Official Account',
    userId: 'oPlayground-wechat-customer',
    starter: '你好，我的订单 20731 什么时候发货？',
  },
  {
    channel: 'qq',
    title: 'QQ',
    subtitle: 'Chat with the shop’s bot',
    userId: 'PLAYGROUNDQQCUSTOMER',
    starter: '大红袍用多少度的水泡？',
  },
  {
    channel: 'app',
    title: 'Own app',
    subtitle: 'Signed in as Nora Lindqvist',
    userId: 'playground-customer',
    displayName: 'Nora Lindqvist',
    starter: 'One of my cups arrived chipped',
  },
];

export function Phones({ workspaceCode, workspaceId }: PlaygroundFacts): VNode {
  return (
    <main>
      <h1>Phones</h1>
      <p class="quiet">
        Write as a customer. Behind each phone is a stand-in that speaks its platform’s protocol and
        keeps its limits.
      </p>
      <div class="phones">
        {OWNERS.map((owner) => (
          <CustomerPhone key={owner.channel} owner={owner} workspaceCode={workspaceCode} />
        ))}
        <LockScreen workspaceId={workspaceId} />
      </div>
    </main>
  );
}
