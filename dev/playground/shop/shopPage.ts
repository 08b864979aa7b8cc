import { TEAS, TEAWARE, type Product } from './catalogue';
import { teaHills } from './pictures';

function card({ name, chineseName, about, price, ground, picture }: Product): string {
  return `<article>
    <div style="background: ${ground}">${picture}</div>
    <h3>${name} <span lang="zh-CN">${chineseName}</span></h3>
    <p>${about}</p>
    <b>${price}</b>
  </article>`;
}

/** A shop's ordinary page. Its last line is all that it knows of Magpie. */
export function shopPage(widgetUrl: URL): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Teahouse · Loose-leaf tea and teaware</title>
<link rel="icon" href="/logo.png">
<link rel="stylesheet" href="/shop.css">
<aside>A made-up shop for trying the chat in the corner. <a href="/">Back to the playground</a></aside>
<header>
  <strong><span lang="zh-CN">茶</span> Teahouse</strong>
  <nav><a href="#teas">Teas</a><a href="#teaware">Teaware</a><a href="#delivery">Delivery</a></nav>
</header>
<main>
  <section class="hero">
    <div>
      <h1>This spring’s leaf, straight from the hill.</h1>
      <p>Small lots from family gardens in Zhejiang and Fujian, packed in the week they are finished.</p>
      <a href="#teas">See the teas</a>
    </div>
    ${teaHills()}
  </section>
  <section id="teas"><h2>Teas</h2><div class="shelf">${TEAS.map(card).join('')}</div></section>
  <section id="teaware"><h2>Teaware</h2><div class="shelf">${TEAWARE.map(card).join('')}</div></section>
  <section id="delivery">
    <h2>Delivery</h2>
    <div class="shelf">
      <div><h3>In China</h3><p>Two to three days, and free on orders over ¥199.</p></div>
      <div><h3>Abroad</h3><p>Seven to twelve days, tracked all the way.</p></div>
      <div><h3>Returns</h3><p>Thirty days for unopened tea and all teaware.</p></div>
    </div>
  </section>
</main>
<footer>Teahouse, Hangzhou</footer>
<script async src="${widgetUrl.href}"></script>
</html>`;
}
