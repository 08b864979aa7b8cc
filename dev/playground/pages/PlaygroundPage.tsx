import { render, type VNode } from 'preact';
import type { PlaygroundFacts } from '../facts';
import { Home } from './Home';
import { Phones } from './Phones';

function PlaygroundPage(facts: PlaygroundFacts): VNode {
  const atHome = location.pathname === '/';
  return (
    <>
      <header class="top">
        <img src="/logo.png" alt="" width={36} height={36} />
        <strong>Magpie playground</strong>
        <nav>
          <a href={`/${location.search}`} aria-current={atHome && 'page'}>
            Start
          </a>
          <a href={`/shop${location.search}`}>Shop</a>
          <a href={`/phones${location.search}`} aria-current={!atHome && 'page'}>
            Phones
          </a>
          <a href={facts.appUrl} target="magpie-app">
            Desktop app
          </a>
        </nav>
      </header>
      {atHome ? <Home {...facts} /> : <Phones {...facts} />}
    </>
  );
}

const response = await fetch(`/facts${location.search}`);
render(<PlaygroundPage {...((await response.json()) as PlaygroundFacts)} />, document.body);
