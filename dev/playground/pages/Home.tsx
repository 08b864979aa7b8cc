import type { VNode } from 'preact';
import type { PlaygroundFacts } from '../facts';
import { Logins } from './Logins';

const PHONE_WINDOW = 'width=400,height=820';

const STEPS = [
  {
    title: 'Ask a question in the shop',
    detail: 'Open the chat in the corner and write. It tells you your place in the queue.',
  },
  {
    title: 'Answer it as an agent',
    detail:
      'Sign in on the agent’s phone, find yourself under Waiting and accept. Type / for a canned phrase, or send a photo. The shop shows that you are typing.',
  },
  {
    title: 'Write from WeChat, QQ and the shop’s own app',
    detail:
      'The customers’ phones reach the same inbox. On WeChat and QQ the composer counts the replies that the platform still allows.',
  },
  {
    title: 'Try to lose a message',
    detail:
      'Set the app’s tab offline in the browser’s developer tools, reply, and go online again: it arrives once. Make a phone’s platform refuse replies: the agent sees why, with Retry.',
  },
  {
    title: 'Transfer it, then close it',
    detail:
      'Sign in as a colleague in a private window and go online. Your transfer note never reaches the customer, who is asked for a rating after the close.',
  },
  {
    title: 'Run the team',
    detail:
      'As the supervisor, open Me for the live view, reports and channels. Widen the window and the app becomes the desktop client.',
  },
];

export function Home(facts: PlaygroundFacts): VNode {
  return (
    <main class="home">
      <section class="pitch">
        <h1>
          Be the customer,
          <br />
          then be the agent.
        </h1>
        <p class="quiet">
          A tea shop answers its web, WeChat, QQ and in-app customers from one Magpie inbox. All of
          it runs on this computer.
        </p>
        <div class="actions">
          <a class="action primary" href={`/shop${location.search}`} target="magpie-shop">
            Open the demo shop
          </a>
          <button class="action" onClick={() => open(facts.appUrl, 'magpie-phone', PHONE_WINDOW)}>
            Open the agent’s phone
          </button>
          <a class="action" href={`/phones${location.search}`} target="magpie-phones">
            Open the customers’ phones
          </a>
        </div>
      </section>
      <section>
        <h2>Magpie in ten minutes</h2>
        <ol class="steps">
          {STEPS.map(({ title, detail }) => (
            <li key={title}>
              <h3>{title}</h3>
              <p class="quiet">{detail}</p>
            </li>
          ))}
        </ol>
      </section>
      <Logins {...facts} />
    </main>
  );
}
