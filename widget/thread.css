.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow: auto;
  overscroll-behavior: contain;
  outline-offset: -2px;
}

.thread > div {
  margin-bottom: auto;
  padding: 4px 16px 12px;
}

.mine,
.theirs {
  display: grid;
  justify-items: start;
  margin-top: 12px;
  animation: rise 0.2s;
}

.mine {
  justify-items: end;
}

.mine + .mine,
.theirs + .theirs {
  margin-top: 4px;
}

.bubble {
  max-width: 84%;
  padding: 9px 14px;
  border-radius: 20px 20px 20px 6px;
  background: #f1f3f6;
  white-space: pre-wrap;
}

.mine .bubble {
  border-radius: 20px 20px 6px;
  background: var(--color);
  color: var(--on-color);
  box-shadow: inset 0 0 0 1px #0001;
}

a {
  color: inherit;
}

small,
.note {
  color: #5b6474;
  font-size: 13px;
}

small button {
  min-width: 44px;
  padding: 0 8px;
  color: #191d25;
}

.note {
  width: fit-content;
  margin: 12px auto 0;
  text-align: center;
}

.pill {
  padding: 4px 14px;
  border: 1px solid #d5d9e0;
  border-radius: 20px;
  font-weight: 600;
}

.picture {
  position: relative;
  display: grid;
  width: 220px;
  min-height: 44px;
  max-height: 280px;
  border-radius: 16px;
  background: #f1f3f6;
}

img {
  border: 1px solid #d5d9e0;
  object-fit: cover;
}

.picture img {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: 16px;
}

/* The three dots of someone typing. */
i {
  display: inline-block;
  margin: 2px;
  padding: 3px;
  border-radius: 50%;
  background: #5b6474;
  animation: pulse 0.6s infinite alternate;
}

i + i {
  animation-delay: 0.2s;
}

i + i + i {
  animation-delay: 0.4s;
}

@keyframes pulse {
  to {
    opacity: 0.2;
  }
}

.rating {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin-top: 12px;
  padding: 16px 12px 12px;
  border: 1px solid #d5d9e0;
  border-radius: 20px;
}

.rating div {
  display: flex;
}

.rating textarea {
  border-radius: 12px;
  background: #f1f3f6;
}

.star {
  position: relative;
  width: 44px;
  padding: 6px;
  color: #5b6474;
}

.star input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  appearance: none;
  cursor: pointer;
}

.star svg {
  stroke-width: 1;
}

.lit svg {
  fill: #fbbf24;
  stroke: #a16207;
}
